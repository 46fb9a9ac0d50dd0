import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { SECOND_MS } from '../../../../core/limits';
import type { StoreVerifier } from '../storeVerifiers';
import {
  createGoogleVerifier,
  type PushSubscription,
} from './createGoogleVerifier';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type GooglePlayConfig = PushSubscription;

/** Calls Google Play as the function's service account, which Play Console must authorize. */
export function connectGooglePlay(config: GooglePlayConfig): StoreVerifier {
  const publisher = androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: [PUBLISHER_SCOPE] }),
    timeout: REQUEST_TIMEOUT_MS,
  });
  return createGoogleVerifier(publisher, new auth.OAuth2(), config);
}
