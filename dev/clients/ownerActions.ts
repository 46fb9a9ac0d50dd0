import { createClientId } from '../../core/clientId';
import { DAY_MS } from '../../core/limits';
import type {
  CompletedUpload,
  UploadTarget,
} from '../../core/operations/files';
import { createLocalReceipt } from '../billing/localReceipt';
import type { OwnerClient } from './types';

/** Reserves, sends and completes an upload. Rendering has not finished when it resolves. */
export async function submitUpload(
  owner: OwnerClient,
  bytes: Uint8Array,
  target: UploadTarget,
  originalName: string = 'artwork',
): Promise<CompletedUpload> {
  const { uploadId, uploadUrl, headers } = await owner.call('reserveUpload', {
    clientId: createClientId(),
    target,
    originalName,
    sizeBytes: bytes.length,
  });
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers,
    body: new Uint8Array(bytes),
  });
  if (!response.ok) {
    throw new Error(
      `PUT of upload ${uploadId} returned HTTP ${response.status}`,
    );
  }
  return owner.call('completeUpload', { uploadId });
}

/** Buys the pro plan from the local store. */
export async function upgradeToPro(
  owner: OwnerClient,
  expiresAt: number = Date.now() + 365 * DAY_MS,
): Promise<void> {
  await owner.call(
    'verifyPurchase',
    createLocalReceipt({ userId: owner.userId, expiresAt }),
  );
}
