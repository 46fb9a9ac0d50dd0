// Debug builds load this entry; see MainApplication.kt and AppDelegate.swift.
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createFirebaseBackend } from '../../src/api/firebase/createFirebaseBackend';
import { createPhoneServices } from '../../src/device/createPhoneServices';
import { sessionPersistence } from '../../src/device/sessionPersistence';
import { connectEmulators, getDevAppConfig } from '../connectEmulators';
import { DEFAULT_ENDPOINTS, DEFAULT_PORTS, getLoopbackUrl } from '../endpoints';
import { createPhoneBilling } from './createPhoneBilling';

const firebaseClients = connectEmulators(DEFAULT_ENDPOINTS, sessionPersistence);

const services = createPhoneServices({
  backend: createFirebaseBackend(firebaseClients),
  billing: createPhoneBilling(),
  config: getDevAppConfig(DEFAULT_ENDPOINTS),
  reachabilityUrl: getLoopbackUrl(DEFAULT_PORTS.auth),
});

function DevPhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevPhoneApp);
