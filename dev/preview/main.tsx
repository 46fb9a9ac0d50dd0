import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createFirebaseBackend } from '../../src/api/firebase/createFirebaseBackend';
import { createRemoteMediaStore } from '../../src/api/remoteMediaStore';
import type { AppServices } from '../../src/services';
import { createLocalBilling } from '../billing/localBilling';
import { connectEmulators, getDevAppConfig } from '../connectEmulators';
import { filePicker } from './services/filePicker';
import { imageDirectory } from './services/imageDirectory';
import { keyValueStorage } from './services/keyValueStorage';
import { createNetwork } from './services/network';
import { shareSheet } from './services/shareSheet';
import { uploadFile } from './services/uploadFile';
import { reportToFrame } from './simulation';

const clients = connectEmulators(window.devEndpoints, browserLocalPersistence);
const backend = createFirebaseBackend(clients);

const services: AppServices = {
  config: getDevAppConfig(window.devEndpoints),
  backend,
  mediaStore: createRemoteMediaStore(backend.callOperation, uploadFile),
  billing: createLocalBilling(keyValueStorage),
  filePicker,
  shareSheet,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  keyValueStorage,
  imageDirectory,
  network: createNetwork(clients.firestore),
  languageTags: navigator.languages,
  openSystemSettings: () =>
    reportToFrame('A phone would open the system settings.'),
};

// A test login arrives as a custom token in the URL fragment.
if (location.hash) {
  await backend.signInWithToken(location.hash.slice(1));
  history.replaceState(null, '', location.pathname + location.search);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} />,
);
