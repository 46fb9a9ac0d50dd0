import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type { SignedObject } from '../../../core/operations/media';
import type { Caller } from '../operations/callers';
import type { BaseServices } from '../services';
import {
  getAccountPrefix,
  getFilePrefix,
  isImageKey,
} from '../storage/objectKeys';

export async function signImageUrls(
  { objectStore }: BaseServices,
  caller: Caller,
  { keys }: ParsedInput<'signImageUrls'>,
): Promise<SignedObject[]> {
  const allowedPrefix =
    caller.type === 'owner'
      ? getAccountPrefix(caller.ownerId)
      : getFilePrefix(caller.ownerId, caller.fileId);
  if (!keys.every(key => isImageKey(key) && key.startsWith(allowedPrefix))) {
    throw new AppError(
      'not-found',
      'keys contains a key outside the images of this caller',
    );
  }
  return Promise.all(
    keys.map(async key => ({ key, url: await objectStore.signDownload(key) })),
  );
}
