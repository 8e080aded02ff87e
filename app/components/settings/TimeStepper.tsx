import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { formatTime } from '../../i18n/formatters';
import { addMinutes } from '../../utils/localTime';
import AppText from '../AppText';
import IconButton from '../IconButton';

interface TimeStepperProps {
  label: string;
  /** `HH:mm` */
  localTime: string;
  onChange: (localTime: string) => void;
}

const STEP_MINUTES = 30;

const TimeStepper: FC<TimeStepperProps> = ({ label, localTime, onChange }) => {
  const { t, i18n } = useTranslation();
  const buttonStyle = [styles.button, { backgroundColor: usePalette().tint }];

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        color="accent"
        label={t('settings.earlier', { label })}
        onPress={() => onChange(addMinutes(localTime, -STEP_MINUTES))}
        style={buttonStyle}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="caption" color="secondaryText" isCentered>
          {label}
        </AppText>
        <AppText variant="heading" isCentered>
          {formatTime(i18n, localTime)}
        </AppText>
      </View>
      <IconButton
        icon="add"
        color="accent"
        label={t('settings.later', { label })}
        onPress={() => onChange(addMinutes(localTime, STEP_MINUTES))}
        style={buttonStyle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingBottom: 10,
  },
  button: { borderRadius: 999 },
  texts: { flex: 1 },
});

export default TimeStepper;
