import { getStandingDecisions } from '../../../core/decisions';
import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type { Decision } from '../../../core/records/feedback';
import type { OwnerCaller } from '../operations/callers';
import { resolveAuthor } from '../review/reviewers';
import type { BaseServices } from '../services';
import { appendDecision } from './appendDecision';

function requireStandingRejection(
  log: Decision[],
  decisionId: string,
): Decision {
  const decision = getStandingDecisions(log).find(
    entry => entry.id === decisionId,
  );
  if (decision?.action !== 'rejected') {
    throw new AppError(
      'rejection-not-standing',
      `decisionId ${decisionId} is not a standing rejection`,
    );
  }
  return decision;
}

export async function setRejectionAside(
  services: BaseServices,
  caller: OwnerCaller,
  input: ParsedInput<'setRejectionAside'>,
): Promise<Decision> {
  const { entry } = await appendDecision(services, caller, {
    ...input,
    author: await resolveAuthor(services.firestore, caller),
    action: 'set-aside',
    openedPageIndexes: [],
    resolveSubject: log => {
      const rejection = requireStandingRejection(log, input.decisionId);
      return {
        subjectName: rejection.subjectName ?? rejection.authorName,
        setAsideDecisionId: rejection.id,
      };
    },
  });
  return entry;
}
