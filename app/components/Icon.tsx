import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { FC } from 'react';
import { usePalette, type ColorName } from '../context/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size: number;
  color: ColorName;
}

/** Hidden from screen readers, so the text or the control beside it must carry the meaning. */
const Icon: FC<IconProps> = ({ name, size, color }) => (
  <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />
);

export default Icon;
