import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createRemoteMediaStore } from '../api/remoteMediaStore';
import type { AppServices } from '../services';
import { logError } from '../utils/logError';
import { imageDirectory } from './imageDirectory';
import { createNetwork } from './network';
import { filePicker } from './picker/filePicker';
import { deleteSharedDownloads, shareSheet } from './shareSheet';
import { uploadFile } from './upload/uploadFile';

interface PhoneOptions extends Pick<
  AppServices,
  'backend' | 'billing' | 'config'
> {
  reachabilityUrl: string;
}

export function createPhoneServices({
  backend,
  billing,
  config,
  reachabilityUrl,
}: PhoneOptions): AppServices {
  // A shared original or certificate must not outlive its owner's session.
  backend.watchUserId(userId => {
    if (userId === null) {
      deleteSharedDownloads().catch(logError);
    }
  });

  return {
    config,
    backend,
    billing,
    mediaStore: createRemoteMediaStore(backend.callOperation, uploadFile),
    filePicker,
    shareSheet,
    clipboard: { copyText: text => Promise.resolve(Clipboard.setString(text)) },
    keyValueStorage: createAsyncStorage('inkpass'),
    imageDirectory,
    network: createNetwork(reachabilityUrl),
    languageTags: getLocales().map(locale => locale.languageTag),
    openSystemSettings: () => Linking.openSettings(),
  };
}
