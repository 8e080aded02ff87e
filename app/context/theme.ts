import { createContext, useContext } from 'react';

const sharedColors = {
  button: '#2B6CC4',
  dangerButton: '#C53434',
  onButton: '#FFFFFF',
  onButtonBorder: '#FFFFFF4D',
  /** These have too little contrast for text. */
  decoration: '#4A90E2',
  flame: '#FF9800',
  orbStart: '#7DB4F2',
  orbEnd: '#357ABD',
  inactiveOrbStart: '#B4B7C9',
  inactiveOrbEnd: '#74778F',
};

const lightPalette = {
  ...sharedColors,
  page: '#F6F6F9',
  card: '#FFFFFF',
  text: '#2C2C47',
  secondaryText: '#64647E',
  accent: '#2B6CC4',
  tint: '#EAF2FC',
  border: '#E6E6F0',
  controlOutline: '#8E8EA6',
  correction: '#1F7A4D',
  correctionTint: '#E8F6EE',
  danger: '#C53434',
  dangerTint: '#FDF0F0',
};

type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...sharedColors,
  page: '#1A1A2E',
  card: '#232744',
  text: '#FFFFFF',
  secondaryText: '#B0B3C7',
  accent: '#8DBDF5',
  tint: '#1F3556',
  border: '#363B5E',
  controlOutline: '#767A9C',
  correction: '#7FD9A8',
  correctionTint: '#1B3A33',
  danger: '#FF9B9B',
  dangerTint: '#42263A',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };
export type ColorScheme = keyof typeof PALETTES;

/** Each weight is its own family. With `fontWeight`, Android would fall back to Roboto. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};
export const MAX_FONT_SCALE = 2;
/** For headings, and for text that is pinned and cannot scroll. */
export const COMPACT_FONT_SCALE = 1.4;

export const PAGE_MARGIN = 20;
export const CARD_RADIUS = 18;
export const CARD_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0 4px 6px -2px #2C2C4712';
export const TOAST_SHADOW = '0 6px 20px #00000033';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
