import { DAY_MS } from '../../core/limits';
import type {
  CompletedUpload,
  UploadTarget,
} from '../../core/operations/files';
import { createLocalReceipt } from '../billing/localReceipt';
import type { OwnerClient } from './types';
import { stageUpload } from './uploadSteps';

/** Reserves, sends and completes an upload. Rendering has not finished when it resolves. */
export async function submitUpload(
  owner: OwnerClient,
  bytes: Uint8Array,
  target: UploadTarget,
  originalName: string = 'artwork',
): Promise<CompletedUpload> {
  const upload = await stageUpload(owner, bytes, { target, originalName });
  return owner.call('completeUpload', upload);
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
