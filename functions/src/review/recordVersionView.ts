import type { ParsedInput } from '../../../core/operations';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { consumeWriteLimit } from './consumeWriteLimit';
import { resolveAuthor } from './reviewers';
import { storeVersionView } from './storeVersionView';

export async function recordVersionView(
  services: BaseServices,
  caller: LinkCaller,
  input: ParsedInput<'recordVersionView'>,
): Promise<null> {
  const reviewer = await resolveAuthor(services.firestore, caller);
  await consumeWriteLimit(services, caller, 'view');
  await storeVersionView(services, caller, reviewer, input);
  return null;
}
