import {
  APIException,
  Status,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { AppError } from '../../../../core/errors';
import { createLookupError } from '../createLookupError';
import type { StoreSubscription } from '../storeVerifiers';

/** The clients of one App Store environment. */
export interface AppStoreClients {
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

async function fetchLatestTransaction(
  apiClient: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(
      originalTransactionId,
    );
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    const httpStatus =
      error instanceof APIException ? error.httpStatusCode : undefined;
    throw createLookupError('getAllSubscriptionStatuses', httpStatus);
  }
}

export async function fetchAppleSubscription(
  { apiClient, dataVerifier }: AppStoreClients,
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const latest = await fetchLatestTransaction(apiClient, originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw new AppError(
      'purchase-invalid',
      'originalTransactionId matches no subscription',
    );
  }
  const [transaction, renewal] = await Promise.all([
    dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo),
    dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
  ]);

  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const isEntitled =
    (latest.status === Status.ACTIVE || isInGracePeriod) &&
    transaction.revocationDate === undefined;
  const expiresAt = isInGracePeriod
    ? renewal.gracePeriodExpiresDate
    : transaction.expiresDate;
  return {
    platform: 'ios',
    subscriptionId: originalTransactionId,
    replacedSubscriptionId: null,
    productId: transaction.productId ?? '',
    purchaserId: transaction.appAccountToken?.toLowerCase() ?? null,
    state: isEntitled ? 'entitled' : 'ended',
    expiresAt: transaction.revocationDate ?? expiresAt ?? 0,
  };
}
