import type { FC } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  usePalette,
  type ColorName,
} from '../context/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isCentered?: boolean;
}

const AppText: FC<AppTextProps> = ({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...textProps
}) => {
  const palette = usePalette();
  const isLarge = variants[variant].fontSize >= variants.heading.fontSize;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        variants[variant],
        { color: palette[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const variants = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30 },
  button: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  subtitle: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
