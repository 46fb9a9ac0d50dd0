import { randomUUID } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import express from 'express';
import { DAY_MS } from '../../../../core/limits';
import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../../../core/storeListing';
import { listenOnLoopback } from '../../../../dev/listen';
import { createAppleVerifier } from '../../../../functions/src/billing/apple/createAppleVerifier';
import { createAppleSigner, createIdentity } from './appleSigner';

const APP_APPLE_ID = 1234567890;

export interface AppleSubscription {
  transaction: JWSTransactionDecodedPayload;
  status: Status;
  gracePeriodExpiresDate?: number;
  /** The status of the API's response. */
  httpStatus: number;
}

function createLoopbackClient(baseUrl: string, environment: Environment) {
  const { privateKey } = createIdentity('API key');
  const client = new AppStoreServerAPIClient(
    privateKey,
    'key-id',
    'issuer-id',
    APPLICATION_ID,
    environment,
  );
  // The library has no base URL option; this method is its transport.
  return Object.assign(client, {
    makeFetchRequest: (path: string) =>
      fetch(`${baseUrl}/${environment}${path}`),
  }) as AppStoreServerAPIClient;
}

/** The App Store Server API on a loopback port, and the production verifier connected to it. */
export async function startAppStoreServer(additionalRoots: Buffer[] = []) {
  const { rootCertificate, signPayload } = createAppleSigner();
  const subscriptions = new Map<string, AppleSubscription>();

  const app = express().get(
    '/:environment/inApps/v1/subscriptions/:id',
    ({ params }, response) => {
      const subscription = subscriptions.get(params.id);
      if (subscription?.transaction.environment !== params.environment) {
        response.status(404).json({ errorCode: 4040010 });
        return;
      }
      const { transaction, status, gracePeriodExpiresDate, httpStatus } =
        subscription;
      const item = {
        originalTransactionId: params.id,
        status,
        signedTransactionInfo: signPayload(transaction),
        signedRenewalInfo: signPayload({
          environment: params.environment,
          gracePeriodExpiresDate,
        }),
      };
      response
        .status(httpStatus)
        .json({ data: [{ lastTransactions: [item] }] });
    },
  );
  const server = await listenOnLoopback(app);

  const verifier = createAppleVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map(environment => ({
      dataVerifier: new SignedDataVerifier(
        [rootCertificate, ...additionalRoots],
        false,
        environment,
        APPLICATION_ID,
        APP_APPLE_ID,
      ),
      apiClient: createLoopbackClient(server.url, environment),
    })),
  );

  function addSubscription(
    userId: string | undefined,
    overrides: JWSTransactionDecodedPayload = {},
  ) {
    const originalTransactionId = randomUUID();
    const subscription: AppleSubscription = {
      status: Status.ACTIVE,
      httpStatus: 200,
      transaction: {
        originalTransactionId,
        bundleId: APPLICATION_ID,
        productId: PRO_PRODUCT_ID,
        environment: Environment.PRODUCTION,
        appAccountToken: userId,
        expiresDate: Date.now() + 30 * DAY_MS,
        ...overrides,
      },
    };
    subscriptions.set(originalTransactionId, subscription);
    return subscription;
  }

  function createReceipt(
    { transaction }: AppleSubscription,
    signReceipt = signPayload,
  ) {
    return { platform: 'ios', receipt: signReceipt(transaction) } as const;
  }

  function createNotice(
    notificationType: string,
    subscription?: AppleSubscription,
    signNotice = signPayload,
  ) {
    const data = {
      appAppleId: APP_APPLE_ID,
      bundleId: APPLICATION_ID,
      environment:
        subscription?.transaction.environment ?? Environment.PRODUCTION,
      signedTransactionInfo:
        subscription && signPayload(subscription.transaction),
    };
    return {
      signedPayload: signNotice({
        notificationType,
        notificationUUID: randomUUID(),
        data,
      }),
    };
  }

  return {
    verifier,
    addSubscription,
    createReceipt,
    createNotice,
    stop: server.stop,
  };
}

export type AppStoreServer = Awaited<ReturnType<typeof startAppStoreServer>>;
