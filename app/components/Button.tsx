import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CARD_RADIUS, usePalette, type ColorName } from '../context/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type ButtonVariant =
  'primary' | 'danger' | 'dimmed' | 'tinted' | 'plain' | 'plainDanger';

const COLORS: Record<ButtonVariant, { label: ColorName; fill?: ColorName }> = {
  primary: { label: 'onButton', fill: 'button' },
  danger: { label: 'onButton', fill: 'dangerButton' },
  dimmed: { label: 'secondaryText', fill: 'border' },
  tinted: { label: 'accent', fill: 'tint' },
  plain: { label: 'secondaryText' },
  plainDanger: { label: 'danger' },
};

const PROMINENT_VARIANTS: ButtonVariant[] = ['primary', 'danger', 'dimmed'];

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}) => {
  const palette = usePalette();
  const colors = COLORS[isDisabled ? 'dimmed' : variant];
  const isProminent = PROMINENT_VARIANTS.includes(variant);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isProminent && styles.prominent,
        colors.fill && { backgroundColor: palette[colors.fill] },
      ]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={palette[colors.label]} />
      )}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors.label} />}
      <AppText
        variant={isProminent ? 'button' : 'body'}
        weight="semiBold"
        color={colors.label}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  prominent: { minHeight: 58 },
  label: { flexShrink: 1 },
});

export default Button;
