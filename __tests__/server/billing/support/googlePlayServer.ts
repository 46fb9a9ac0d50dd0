import { generateKeyPairSync, randomUUID } from 'node:crypto';
import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import express from 'express';
import { sign } from 'jsonwebtoken';
import { DAY_MS } from '../../../../core/limits';
import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../../../core/storeListing';
import { listenOnLoopback } from '../../../../dev/listen';
import { createGoogleVerifier } from '../../../../functions/src/billing/google/createGoogleVerifier';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const PUSH_SUBSCRIPTION = {
  pushAudience: 'inkpass-notices',
  pushServiceAccount: 'push@example.com',
};

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

interface PlaySubscription {
  token: string;
  expiresAt: number;
  purchase: PlayPurchase;
  isAcknowledged: boolean;
  lookupHttpStatus: number;
  acknowledgeHttpStatus: number;
}

export function createRsaKeys() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createPlayApp(
  subscriptions: Map<string, PlaySubscription>,
  publicKey: string,
) {
  return express()
    .get('/certs', (_request, response) =>
      response.json({ 'test-key': publicKey }),
    )
    .get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      ({ params }, response) => {
        const subscription = subscriptions.get(params.token);
        if (!subscription) {
          response
            .status(400)
            .json({ error: { code: 400, message: 'Invalid Value' } });
          return;
        }
        response.status(subscription.lookupHttpStatus).json({
          lineItems: [
            {
              productId: PRO_PRODUCT_ID,
              expiryTime: new Date(subscription.expiresAt).toISOString(),
            },
          ],
          acknowledgementState: subscription.isAcknowledged
            ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
            : 'ACKNOWLEDGEMENT_STATE_PENDING',
          ...subscription.purchase,
        });
      },
    )
    .post(
      `${PURCHASES_PATH}/subscriptions/${PRO_PRODUCT_ID}/tokens/:action`,
      ({ params }, response) => {
        const subscription = subscriptions.get(
          params.action.replace(/:acknowledge$/, ''),
        )!;
        subscription.isAcknowledged =
          subscription.acknowledgeHttpStatus === 204;
        response.sendStatus(subscription.acknowledgeHttpStatus);
      },
    );
}

/** The Play Developer API on a loopback port, and the production verifier connected to it. */
export async function startGooglePlayServer() {
  const keys = createRsaKeys();
  const subscriptions = new Map<string, PlaySubscription>();
  const server = await listenOnLoopback(
    createPlayApp(subscriptions, keys.publicKey),
  );

  // Explicit credentials and endpoints: the defaults would call Google.
  const oauthClient = new auth.OAuth2({
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${server.url}/certs` },
    // The default transport uses a dynamic import, which Jest does not support.
    transporterOptions: { fetchImplementation: fetch },
  });
  oauthClient.setCredentials({ access_token: 'test-access-token' });
  const publisher = androidpublisher({
    version: 'v3',
    auth: oauthClient,
    rootUrl: server.url,
    retry: false,
  });

  function addSubscription(
    userId: string | undefined,
    overrides: PlayPurchase = {},
  ) {
    const subscription: PlaySubscription = {
      token: `token.${randomUUID()}`,
      expiresAt: Date.now() + 30 * DAY_MS,
      isAcknowledged: false,
      lookupHttpStatus: 200,
      acknowledgeHttpStatus: 204,
      purchase: {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        externalAccountIdentifiers: userId
          ? { obfuscatedExternalAccountId: userId }
          : undefined,
        ...overrides,
      },
    };
    subscriptions.set(subscription.token, subscription);
    return subscription;
  }

  function createIdToken(overrides: object = {}, privateKey = keys.privateKey) {
    const claims = {
      iss: 'https://accounts.google.com',
      aud: PUSH_SUBSCRIPTION.pushAudience,
      email: PUSH_SUBSCRIPTION.pushServiceAccount,
      email_verified: true,
      ...overrides,
    };
    return sign(claims, privateKey, {
      algorithm: 'RS256',
      keyid: 'test-key',
      expiresIn: '1h',
    });
  }

  return {
    verifier: createGoogleVerifier(publisher, oauthClient, PUSH_SUBSCRIPTION),
    addSubscription,
    createIdToken,
    createReceipt: ({ token }: { token: string }) =>
      ({ platform: 'android', receipt: token }) as const,
    stop: server.stop,
  };
}

export type GooglePlayServer = Awaited<
  ReturnType<typeof startGooglePlayServer>
>;
