// Import before the module under test. The libraries' JavaScript runs on top of these native modules.
import { NativeModules } from 'react-native';
import { createNativeEvent } from './nativeEvent';

export const nativeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
};
export const nativeImagePicker = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
};
export const nativePermissions = { request: jest.fn() };
export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
export const nativeKeychain = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
export const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
export const nativeBilling = {
  getProduct: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchases: jest.fn(),
  getUnfinishedPurchases: jest.fn(),
  finishTransaction: jest.fn(),
  onPurchasesChanged: createNativeEvent(),
};
export const nativeKeepAwake = { activate: jest.fn(), deactivate: jest.fn() };
export const nativeAsyncStorage = { getValues: jest.fn() };
export const nativeClipboard = {
  setString: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
export const nativeLocalize = { getLocales: jest.fn() };
export const nativeSettings: Record<string, string | undefined> = {};

Object.assign(NativeModules, {
  ImagePicker: nativeImagePicker,
  ReactNativeKCKeepAwake: nativeKeepAwake,
  RNAsyncStorage: nativeAsyncStorage,
  RNCClipboard: nativeClipboard,
  RNCConfigModule: { getConfig: () => ({ config: nativeSettings }) },
  RNCNetInfo: nativeNetInfo,
  RNDocumentPicker: nativeDocumentPicker,
  RNKeychainManager: nativeKeychain,
  RNLocalize: nativeLocalize,
  RNPermissions: nativePermissions,
  RNShare: nativeShare,
  StoreBilling: nativeBilling,
});
