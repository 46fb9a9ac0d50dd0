import { createClientId } from '../../core/clientId';
import type { OperationInput } from '../../core/operations';
import type {
  UploadReservation,
  UploadTarget,
} from '../../core/operations/files';
import type { OwnerClient } from './types';

export const NEW_FILE: UploadTarget = { type: 'new-file', name: 'Proof' };

export function reserveUpload(
  owner: OwnerClient,
  sizeBytes: number,
  overrides: Partial<OperationInput<'reserveUpload'>> = {},
): Promise<UploadReservation> {
  return owner.call('reserveUpload', {
    clientId: createClientId(),
    target: NEW_FILE,
    originalName: 'artwork',
    sizeBytes,
    ...overrides,
  });
}

export async function putUpload(
  { uploadId, uploadUrl, headers }: UploadReservation,
  content: Uint8Array | Blob,
): Promise<void> {
  const body = content as Uint8Array<ArrayBuffer> | Blob;
  const response = await fetch(uploadUrl, { method: 'PUT', headers, body });
  if (!response.ok) {
    throw new Error(
      `PUT of upload ${uploadId} returned HTTP ${response.status}`,
    );
  }
}

/** Reserves and sends an upload without completing it. */
export async function stageUpload(
  owner: OwnerClient,
  bytes: Uint8Array,
  overrides?: Partial<OperationInput<'reserveUpload'>>,
): Promise<UploadReservation> {
  const reservation = await reserveUpload(owner, bytes.length, overrides);
  await putUpload(reservation, bytes);
  return reservation;
}
