import type { FC } from 'react';
import { Text } from 'react-native';
import type { Services } from './app/types/services';

interface AppProps {
  services: Services;
}

const App: FC<AppProps> = () => <Text>Doran</Text>;

export default App;
