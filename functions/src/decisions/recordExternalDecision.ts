import type { ParsedInput } from '../../../core/operations';
import type { Decision } from '../../../core/records/feedback';
import type { OwnerCaller } from '../operations/callers';
import { resolveAuthor } from '../review/reviewers';
import type { BaseServices } from '../services';
import { appendDecision } from './appendDecision';

export async function recordExternalDecision(
  services: BaseServices,
  caller: OwnerCaller,
  input: ParsedInput<'recordExternalDecision'>,
): Promise<Decision> {
  const { entry } = await appendDecision(services, caller, {
    ...input,
    author: await resolveAuthor(services.firestore, caller),
    action: input.verdict,
    openedPageIndexes: [],
    resolveSubject: () => ({
      subjectName: input.deciderName,
      setAsideDecisionId: null,
    }),
  });
  return entry;
}
