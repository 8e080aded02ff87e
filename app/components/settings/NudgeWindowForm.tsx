import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../contract/user';
import { useMutation } from '../../hooks/useMutation';
import { useAppDispatch } from '../../redux/hooks';
import { updateSettings } from '../../redux/thunks/settingsThunks';
import Button from '../Button';
import ErrorText from '../ErrorText';
import TimeStepper from './TimeStepper';

interface NudgeWindowFormProps {
  user: User;
  onSaved: () => void;
}

const PRESETS = [
  { name: 'morning', start: '07:00', end: '09:00' },
  { name: 'lunch', start: '12:00', end: '13:00' },
  { name: 'evening', start: '19:00', end: '21:00' },
] as const;

const NudgeWindowForm: FC<NudgeWindowFormProps> = ({ user, onSaved }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [{ start, end }, setWindow] = useState({
    start: user.notifyWindowStart,
    end: user.notifyWindowEnd,
  });
  const { runMutation, isPending, errorMessage } = useMutation(async () => {
    await dispatch(
      updateSettings({ notifyWindowStart: start, notifyWindowEnd: end }),
    );
    onSaved();
  });
  const message = start === end ? t('settings.emptyWindow') : errorMessage;

  return (
    <>
      <View style={styles.presets}>
        {PRESETS.map(preset => (
          <Button
            key={preset.name}
            variant={
              preset.start === start && preset.end === end ? 'tinted' : 'plain'
            }
            label={t(`settings.windowPresets.${preset.name}`)}
            onPress={() => setWindow(preset)}
          />
        ))}
      </View>
      <TimeStepper
        label={t('settings.windowStart')}
        localTime={start}
        onChange={localTime => setWindow({ start: localTime, end })}
      />
      <TimeStepper
        label={t(
          end < start ? 'settings.windowEndNextDay' : 'settings.windowEnd',
        )}
        localTime={end}
        onChange={localTime => setWindow({ start, end: localTime })}
      />
      {message && <ErrorText message={message} isCentered />}
      <Button
        label={t('common.save')}
        isDisabled={start === end}
        isBusy={isPending}
        onPress={runMutation}
      />
    </>
  );
};

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -8,
    marginBottom: 10,
  },
});

export default NudgeWindowForm;
