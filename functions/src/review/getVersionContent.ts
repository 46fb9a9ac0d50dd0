import type { ParsedInput } from '../../../core/operations';
import type { ReviewVersionContent } from '../../../core/records/review';
import { getCollection } from '../database/collections';
import { requireReadyVersion } from '../operations/access';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { readVersionContent } from './readVersionContent';

export async function getVersionContent(
  { firestore }: BaseServices,
  caller: LinkCaller,
  { versionId }: ParsedInput<'getVersionContent'>,
): Promise<ReviewVersionContent> {
  requireReadyVersion(
    caller,
    await getCollection(firestore, 'versions').doc(versionId).get(),
  );
  return readVersionContent(firestore, versionId);
}
