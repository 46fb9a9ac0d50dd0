import { files } from './support/nativeFileSystem';
import {
  nativeAsyncStorage,
  nativeClipboard,
  nativeLocalize,
  nativeShare,
} from './support/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { createPhoneServices } from '../../../src/device/createPhoneServices';
import { storeBilling } from '../../../src/device/storeBilling';
import type { AppServices } from '../../../src/services';
import { createInMemoryBackend } from '../support/inMemoryBackend';
import { OWNER_ID } from '../support/records';

let services: AppServices;

beforeEach(() => {
  nativeLocalize.getLocales.mockReturnValue([
    { languageTag: 'uk-UA' },
    { languageTag: 'en-GB' },
  ]);
  services = createPhoneServices({
    backend: createInMemoryBackend(OWNER_ID),
    billing: storeBilling,
    config: {
      reviewBaseUrl: 'https://review.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    reachabilityUrl: 'https://backend.example.com/',
  });
});

test("lists the device's languages in order of preference", () => {
  expect(services.languageTags).toEqual(['uk-UA', 'en-GB']);
});

test('copies text to the system clipboard', async () => {
  await services.clipboard.copyText('Coffee box');

  expect(nativeClipboard.setString).toHaveBeenCalledWith('Coffee box');
});

test("reads a value from the app's AsyncStorage database", async () => {
  nativeAsyncStorage.getValues.mockResolvedValue([
    { key: 'locale', value: 'pl' },
  ]);

  expect(await services.keyValueStorage.getItem('locale')).toBe('pl');
  expect(nativeAsyncStorage.getValues).toHaveBeenCalledWith('inkpass', [
    'locale',
  ]);
});

test('deletes a shared download at sign-out', async () => {
  nativeShare.open.mockResolvedValue({ success: true, message: '' });
  await services.shareSheet.shareDownload({
    url: 'https://media.example.com/original',
    fileName: 'box.pdf',
    mime: 'application/pdf',
  });
  expect(files.size).toBe(1);

  await services.backend.signOut();

  await waitFor(() => expect(files.size).toBe(0));
});
