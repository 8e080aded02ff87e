/** The release entry. Debug builds load `dev/phone/index.tsx` instead. */
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createAuthStorage } from './app/services/authGuardService';
import { connectToFirebase } from './app/services/firebaseConnectionService';
import { createFirebaseServices } from './app/services/firebaseService';
import { createPhoneServices } from './app/services/phoneService';
import firebaseSettings from './firebase.app.json';

const phoneServices = createPhoneServices();
const connection = connectToFirebase(
  firebaseSettings,
  getReactNativePersistence(createAuthStorage(phoneServices.storage)),
);
const services = { ...phoneServices, ...createFirebaseServices(connection) };

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
