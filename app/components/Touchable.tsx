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
  /** Looks disabled and still takes a press. */
  isDimmed?: boolean;
}

/** The base of every control: a role, a minimum size and pressed feedback. */
const Touchable: FC<TouchableProps> = ({
  style,
  disabled,
  isDimmed = disabled,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    disabled={disabled}
    {...pressableProps}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDimmed && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});

export default Touchable;
