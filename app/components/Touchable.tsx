import type { FC } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../context/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum size and pressed feedback. */
const Touchable: FC<TouchableProps> = ({ style, ...pressableProps }) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});

export default Touchable;
