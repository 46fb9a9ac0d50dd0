import { nativeSettings } from './support/nativeModules';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '../../../src/device/settings';

const VALID_SETTINGS = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project',
  FUNCTIONS_REGION: 'europe-west1',
  REVIEW_BASE_URL: 'https://review.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

beforeEach(() => {
  Object.assign(nativeSettings, VALID_SETTINGS);
});

test('reads every setting', () => {
  expect(readSettings()).toEqual({
    firebaseConfig: {
      apiKey: 'api-key',
      projectId: 'project',
      functionsRegion: 'europe-west1',
    },
    appConfig: {
      reviewBaseUrl: 'https://review.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
  });
});

test('names each missing setting', () => {
  Object.assign(nativeSettings, {
    FIREBASE_API_KEY: undefined,
    TERMS_URL: ' ',
  });

  expect(readSettings).toThrow(
    'Invalid .env: FIREBASE_API_KEY is missing; TERMS_URL is missing. See',
  );
});

test('rejects a cleartext URL', () => {
  nativeSettings.REVIEW_BASE_URL = 'http://review.example.com';

  expect(readSettings).toThrow('REVIEW_BASE_URL is not an https:// URL');
});

test('.env.example lists every setting', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(Object.keys(example).sort()).toEqual(
    Object.keys(VALID_SETTINGS).sort(),
  );
});
