import type { FC } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../context/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  size = 24,
  color = 'text',
  style,
}) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={[styles.button, style]}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
