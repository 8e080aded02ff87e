/** The entry of debug builds: the real phone services against `npm run dev`. */
import { getReactNativePersistence } from 'firebase/auth';
import type { FC } from 'react';
import { Alert, AppRegistry, NativeModules } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createAuthStorage } from '../../app/services/authGuardService';
import { createFirebaseServices } from '../../app/services/firebaseService';
import { createPhoneServices } from '../../app/services/phoneService';
import type { Services } from '../../app/types/services';
import { connectToEmulators } from '../emulatorConnection';
import { createLocalPushGateway } from '../push/localPushGateway';
import { DEV_PORTS, getServiceUrl } from '../stackAddress';

/** The emulators run beside Metro: on `localhost`, or on a LAN address for an iPhone. */
function getMetroHost(): string {
  const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const host = /^https?:\/\/([^:/]+)/.exec(scriptUrl)?.[1];
  if (!host) {
    throw new Error(
      `The bundle was loaded from ${scriptUrl}, not from Metro. Run npm start and reload.`,
    );
  }
  return host;
}

const address = { host: getMetroHost(), ports: DEV_PORTS };
const phoneServices = createPhoneServices();
const { clock, connectivity, storage } = phoneServices;

const services: Services = {
  ...phoneServices,
  ...createFirebaseServices(
    connectToEmulators(
      address,
      getReactNativePersistence(createAuthStorage(storage)),
    ),
  ),
  pushGateway: createLocalPushGateway({
    pushUrl: getServiceUrl(address, 'push'),
    storage,
    clock,
    connectivity,
    showNotification: ({ title, body }, open) =>
      Alert.alert(title, body, [
        { text: 'Dismiss', style: 'cancel' },
        { text: 'Open', onPress: open },
      ]),
  }),
};

const Root: FC = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
