import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createFirebaseBackend } from './src/api/firebase/createFirebaseBackend';
import { initializeFirebase } from './src/api/firebase/initializeFirebase';
import { createPhoneServices } from './src/device/createPhoneServices';
import { sessionPersistence } from './src/device/sessionPersistence';
import { readSettings } from './src/device/settings';
import { storeBilling } from './src/device/storeBilling';

const { firebaseConfig, appConfig } = readSettings();
const firebaseClients = initializeFirebase(firebaseConfig, sessionPersistence);

const services = createPhoneServices({
  backend: createFirebaseBackend(firebaseClients),
  billing: storeBilling,
  config: appConfig,
  reachabilityUrl: 'https://firestore.googleapis.com/',
});

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
