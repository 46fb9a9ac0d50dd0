import type { OperationResult, ParsedInput } from '../../../core/operations';
import { createLink, createShareToken, getLinkReference } from '../links/link';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { updateFile } from './fileWrites';

export async function regenerateLink(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId }: ParsedInput<'regenerateLink'>,
): Promise<OperationResult<'regenerateLink'>> {
  const { firestore } = services;
  const shareToken = createShareToken();
  await firestore.runTransaction(async transaction => {
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    transaction.delete(getLinkReference(firestore, file.shareToken));
    createLink(firestore, transaction, { ...file, shareToken });
    updateFile(services, transaction, file, { shareToken });
  });
  return { shareToken };
}
