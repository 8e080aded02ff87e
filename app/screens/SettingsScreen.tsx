import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollArea from '../components/ScrollArea';
import SectionTitle from '../components/SectionTitle';
import ChoiceRow from '../components/settings/ChoiceRow';
import LearnerSettings from '../components/settings/LearnerSettings';
import LinkRow from '../components/settings/LinkRow';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectUser } from '../redux/selectors';
import { preferencesChanged } from '../redux/slices/preferencesSlice';
import { setLanguage } from '../redux/thunks/settingsThunks';
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
} from '../types/preferences';

const SettingsScreen: FC<StackScreenProps<'Settings'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const preferences = useAppSelector(state => state.preferences);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollArea>
        {user && !isOnline && (
          <Notice
            icon="cloud-offline"
            title={t('common.offline')}
            body={t('settings.offlineBody')}
            style={styles.block}
          />
        )}
        {user ? (
          <LearnerSettings user={user} />
        ) : (
          <Notice
            icon="information-circle"
            title={t('settings.noAccountTitle')}
            body={t('settings.noAccountBody')}
            style={styles.block}
          />
        )}

        <SectionTitle title={t('settings.app')} />
        <Card hasRows>
          <ChoiceRow
            icon="globe"
            label={t('settings.language')}
            options={LANGUAGE_PREFERENCES}
            selectedOption={preferences.language}
            getOptionLabel={option => t(`settings.languages.${option}`)}
            onSelect={language => dispatch(setLanguage(language))}
          />
          <ChoiceRow
            icon="moon"
            label={t('settings.appearance')}
            options={APPEARANCE_PREFERENCES}
            selectedOption={preferences.appearance}
            getOptionLabel={option => t(`settings.appearances.${option}`)}
            onSelect={appearance =>
              dispatch(preferencesChanged({ appearance }))
            }
          />
          <LinkRow
            icon="shield-checkmark"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>

        {user && (
          <Card hasRows style={styles.block}>
            <LinkRow
              isDanger
              icon="trash"
              label={t('deletion.entry')}
              onPress={() => navigation.navigate('AccountDeletion')}
            />
          </Card>
        )}
      </ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  block: { marginTop: 20 },
});

export default SettingsScreen;
