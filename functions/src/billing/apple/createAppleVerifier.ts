import {
  VerificationException,
  VerificationStatus,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import * as z from 'zod';
import { AppError, type ErrorCode } from '../../../../core/errors';
import type { StoreSubscription, StoreVerifier } from '../storeVerifiers';
import {
  fetchAppleSubscription,
  type AppStoreClients,
} from './fetchAppleSubscription';

const noticeSchema = z.object({ signedPayload: z.string() });

/** Runs `decodePayload` in each environment until one accepts the signature. */
async function verifySignedData<Payload>(
  environments: AppStoreClients[],
  rejectionCode: ErrorCode,
  decodePayload: (dataVerifier: SignedDataVerifier) => Promise<Payload>,
): Promise<{ payload: Payload; clients: AppStoreClients }> {
  const statuses: string[] = [];
  for (const clients of environments) {
    try {
      return { payload: await decodePayload(clients.dataVerifier), clients };
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new AppError('store-unavailable', 'Apple OCSP request failed');
      }
      statuses.push(VerificationStatus[error.status]);
    }
  }
  throw new AppError(
    rejectionCode,
    `App Store signature rejected: ${statuses.join(', ')}`,
  );
}

export function createAppleVerifier(
  environments: AppStoreClients[],
): StoreVerifier {
  async function verifyReceipt(receipt: string): Promise<StoreSubscription> {
    const { payload, clients } = await verifySignedData(
      environments,
      'purchase-invalid',
      dataVerifier => dataVerifier.verifyAndDecodeTransaction(receipt),
    );
    if (!payload.originalTransactionId) {
      throw new AppError(
        'purchase-invalid',
        'originalTransactionId is missing',
      );
    }
    return fetchAppleSubscription(clients, payload.originalTransactionId);
  }

  return {
    verifyReceipt,
    async verifyNotice({ body }) {
      const notice = noticeSchema.safeParse(body);
      if (!notice.success) {
        throw new AppError('unauthenticated', 'signedPayload is missing');
      }
      const { payload } = await verifySignedData(
        environments,
        'unauthenticated',
        dataVerifier =>
          dataVerifier.verifyAndDecodeNotification(notice.data.signedPayload),
      );
      const signedTransaction = payload.data?.signedTransactionInfo;
      return signedTransaction ? verifyReceipt(signedTransaction) : null;
    },
  };
}
