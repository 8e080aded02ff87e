import { useEffect, useMemo, type FC, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { createI18n } from '../i18n/translations';
import { useAppSelector } from '../redux/hooks';
import { selectLanguage } from '../redux/selectors';
import { ColorSchemeContext } from './theme';

/** Applies the learner's language and appearance. */
const PreferencesProvider: FC<PropsWithChildren> = ({ children }) => {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const i18n = useMemo(() => createI18n(language), [language]);

  // Restyles the native window, so that the keyboard and system prompts match.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
};

export default PreferencesProvider;
