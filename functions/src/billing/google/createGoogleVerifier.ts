import type { androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import * as z from 'zod';
import { AppError, getErrorCode } from '../../../../core/errors';
import { APPLICATION_ID } from '../../../../core/storeListing';
import type { StoreVerifier } from '../storeVerifiers';
import { fetchGoogleSubscription } from './fetchGoogleSubscription';

type OAuth2Client = InstanceType<typeof auth.OAuth2>;

/** Authentication settings of the Pub/Sub push subscription that delivers notices. */
export interface PushSubscription {
  pushAudience: string;
  pushServiceAccount: string;
}

const pushRequestSchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});

async function authenticatePush(
  oauthClient: OAuth2Client,
  { pushAudience, pushServiceAccount }: PushSubscription,
  authorizationHeader: string = '',
): Promise<void> {
  const idToken = authorizationHeader.replace(/^Bearer /i, '');
  // The library's error is dropped because its message quotes the token.
  const ticket = await oauthClient
    .verifyIdToken({ idToken, audience: pushAudience })
    .catch(() => null);
  const claims = ticket?.getPayload();
  if (!claims?.email_verified || claims.email !== pushServiceAccount) {
    throw new AppError(
      'unauthenticated',
      'ID token does not match pushAudience and pushServiceAccount',
    );
  }
}

function findPurchaseToken(body: unknown): string | undefined {
  const { data } = pushRequestSchema.parse(body).message;
  const notification = notificationSchema.parse(
    JSON.parse(Buffer.from(data, 'base64').toString()),
  );
  if (notification.packageName !== APPLICATION_ID) {
    return undefined;
  }
  const purchase =
    notification.subscriptionNotification ??
    notification.voidedPurchaseNotification;
  return purchase?.purchaseToken;
}

export function createGoogleVerifier(
  publisher: androidpublisher_v3.Androidpublisher,
  oauthClient: OAuth2Client,
  pushSubscription: PushSubscription,
): StoreVerifier {
  return {
    verifyReceipt: receipt => fetchGoogleSubscription(publisher, receipt),
    async verifyNotice({ body, authorizationHeader }) {
      await authenticatePush(
        oauthClient,
        pushSubscription,
        authorizationHeader,
      );
      const purchaseToken = findPurchaseToken(body);
      if (!purchaseToken) {
        return null;
      }
      try {
        return await fetchGoogleSubscription(publisher, purchaseToken);
      } catch (error) {
        // Tokens stop resolving 60 days after expiry, so redelivery cannot succeed.
        if (getErrorCode(error) === 'purchase-invalid') {
          return null;
        }
        throw error;
      }
    },
  };
}
