import type { FC } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import PreferencesProvider from './app/context/PreferencesProvider';
import AppShell from './app/navigation/AppShell';
import { getAppStore } from './app/redux/store';
import type { Services } from './app/types/services';

interface AppProps {
  /** Must be the same object on every render, because the store belongs to it. */
  services: Services;
}

const App: FC<AppProps> = ({ services }) => (
  <Provider store={getAppStore(services)}>
    <SafeAreaProvider>
      <PreferencesProvider>
        <AppShell />
      </PreferencesProvider>
    </SafeAreaProvider>
  </Provider>
);

export default App;
