import Config from 'react-native-config';
import * as z from 'zod';
import type { FirebaseConfig } from '../api/firebase/initializeFirebase';
import type { AppConfig } from '../services';

const textSchema = z
  .string('is missing')
  .trim()
  .min(1, { error: 'is missing', abort: true });
// Release builds block cleartext traffic.
const httpsUrlSchema = textSchema.regex(
  /^https:\/\/\S+$/,
  'is not an https:// URL',
);

const settingsSchema = z.object({
  FIREBASE_API_KEY: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  FUNCTIONS_REGION: textSchema,
  REVIEW_BASE_URL: httpsUrlSchema,
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
});

interface Settings {
  firebaseConfig: FirebaseConfig;
  appConfig: AppConfig;
}

/** Reads the values that the native build took from .env. */
export function readSettings(): Settings {
  const { data, error } = settingsSchema.safeParse(Config);
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    );
    throw new Error(
      `Invalid .env: ${problems.join('; ')}. See .env.example, then rebuild the app.`,
    );
  }
  return {
    firebaseConfig: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      functionsRegion: data.FUNCTIONS_REGION,
    },
    appConfig: {
      reviewBaseUrl: data.REVIEW_BASE_URL,
      termsUrl: data.TERMS_URL,
      privacyUrl: data.PRIVACY_URL,
    },
  };
}
