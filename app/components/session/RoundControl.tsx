import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CARD_SHADOW,
  COMPACT_FONT_SCALE,
  usePalette,
  type ColorName,
} from '../../context/theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';

type Tone = 'neutral' | 'active' | 'danger';

const COLORS: Record<Tone, { icon: ColorName; fill: ColorName }> = {
  neutral: { icon: 'text', fill: 'card' },
  active: { icon: 'accent', fill: 'tint' },
  danger: { icon: 'onButton', fill: 'dangerButton' },
};

interface RoundControlProps {
  icon: IconName;
  label: string;
  tone: Tone;
  /** Makes the control a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

const RoundControl: FC<RoundControlProps> = ({
  icon,
  label,
  tone,
  isChecked,
  onPress,
}) => (
  <Touchable
    role={isChecked === undefined ? 'button' : 'switch'}
    aria-checked={isChecked}
    aria-label={label}
    onPress={onPress}
    style={styles.control}
  >
    <View
      style={[
        styles.circle,
        { backgroundColor: usePalette()[COLORS[tone].fill] },
      ]}
    >
      <Icon
        name={icon}
        size={tone === 'danger' ? 32 : 26}
        color={COLORS[tone].icon}
      />
    </View>
    <AppText
      variant="detail"
      color="secondaryText"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      isCentered
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  control: { width: 96, alignItems: 'center', gap: 5 },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    boxShadow: CARD_SHADOW,
  },
});

export default RoundControl;
