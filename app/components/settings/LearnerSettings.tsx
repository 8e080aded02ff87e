import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { LEVELS } from '../../../contract/primitives';
import type { User, UserSettings } from '../../../contract/user';
import { formatError, formatTimeRange } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  setNudgesEnabled,
  updateSettings,
} from '../../redux/thunks/settingsThunks';
import AppText from '../AppText';
import Card from '../Card';
import SectionTitle from '../SectionTitle';
import Sheet from '../Sheet';
import ChoiceRow from './ChoiceRow';
import LinkRow from './LinkRow';
import NudgeWindowForm from './NudgeWindowForm';
import SwitchRow from './SwitchRow';

interface LearnerSettingsProps {
  user: User;
}

const LEVEL_OPTIONS = ['auto', ...LEVELS] as const;

/** The settings that are stored in the user document. */
const LearnerSettings: FC<LearnerSettingsProps> = ({ user }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPushGateway = useAppSelector(state => state.device.hasPushGateway);
  const [isWindowOpen, setIsWindowOpen] = useState(false);
  const pushDelivery =
    user.notifyEnabled && !user.pushToken ? 'pushDenied' : 'push';

  function showError(error: unknown): void {
    Toast.show({ type: 'error', text1: formatError(i18n, error) });
  }

  function saveSettings(changes: Partial<UserSettings>): void {
    dispatch(updateSettings(changes)).catch(showError);
  }

  return (
    <>
      <SectionTitle title={t('settings.conversation')} />
      <Card hasRows>
        <ChoiceRow
          icon="speedometer"
          label={t('settings.level')}
          options={LEVEL_OPTIONS}
          selectedOption={user.levelMode === 'auto' ? 'auto' : user.level}
          getOptionLabel={option => t(`levels.${option}`)}
          getOptionDescription={option =>
            t(`settings.levelOptions.${option}`, {
              level: t(`levels.${user.autoLevel}`),
            })
          }
          onSelect={option =>
            saveSettings(
              option === 'auto'
                ? { levelMode: 'auto', level: user.autoLevel }
                : { levelMode: 'manual', level: option },
            )
          }
        />
        <SwitchRow
          icon="chatbox-ellipses"
          label={t('settings.subtitles')}
          isChecked={user.subtitlesDefault}
          onChange={subtitlesDefault => saveSettings({ subtitlesDefault })}
        />
        <SwitchRow
          icon="language"
          label={t('settings.gloss')}
          isChecked={user.glossEnabled}
          onChange={glossEnabled => saveSettings({ glossEnabled })}
        />
      </Card>

      <SectionTitle title={t('settings.notifications')} />
      <Card hasRows>
        <SwitchRow
          icon="notifications"
          label={t('settings.nudges')}
          isChecked={user.notifyEnabled}
          onChange={isEnabled =>
            dispatch(setNudgesEnabled(isEnabled)).catch(showError)
          }
        />
        <LinkRow
          icon="time"
          label={t('settings.window')}
          value={formatTimeRange(
            i18n,
            user.notifyWindowStart,
            user.notifyWindowEnd,
          )}
          onPress={() => setIsWindowOpen(true)}
        />
      </Card>
      <AppText variant="caption" color="secondaryText" style={styles.footnote}>
        {t(`settings.nudgeDelivery.${hasPushGateway ? pushDelivery : 'home'}`)}
      </AppText>
      <Sheet
        isOpen={isWindowOpen}
        title={t('settings.window')}
        onClose={() => setIsWindowOpen(false)}
      >
        <NudgeWindowForm user={user} onSaved={() => setIsWindowOpen(false)} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
});

export default LearnerSettings;
