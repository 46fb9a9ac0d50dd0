import { MINUTE_MS } from '../../../core/limits';
import type { ParsedInput } from '../../../core/operations';
import type { ReviewDecision } from '../../../core/records/review';
import { sendFileNotifications } from '../notifications/sendFileNotifications';
import type { LinkCaller } from '../operations/callers';
import { redactDecision } from '../review/publicRecords';
import { resolveAuthor } from '../review/reviewers';
import { storeVersionView } from '../review/storeVersionView';
import type { ApiServices } from '../services';
import { appendDecision, type AppendedDecision } from './appendDecision';

const RECENT_DECISION_WINDOW_MS = 5 * MINUTE_MS;
const MAX_IMMEDIATE_MAILS_PER_WINDOW = 10;

/** A rapid change of mind, or a flood of decisions, waits for the next digest. */
function shouldMailImmediately({
  entry,
  earlierEntries,
}: AppendedDecision): boolean {
  const recentEntries = earlierEntries.filter(
    earlier => earlier.createdAt > entry.createdAt - RECENT_DECISION_WINDOW_MS,
  );
  return (
    recentEntries.length < MAX_IMMEDIATE_MAILS_PER_WINDOW &&
    recentEntries.every(earlier => earlier.authorId !== entry.authorId)
  );
}

export async function submitDecision(
  services: ApiServices,
  caller: LinkCaller,
  input: ParsedInput<'submitDecision'>,
): Promise<ReviewDecision> {
  const author = await resolveAuthor(services.firestore, caller);
  const { openedPageIndexes } = await storeVersionView(
    services,
    caller,
    author,
    input,
  );
  const appended = await appendDecision(services, caller, {
    ...input,
    author,
    action: input.verdict,
    openedPageIndexes,
    resolveSubject: () => ({ subjectName: null, setAsideDecisionId: null }),
  });
  if (shouldMailImmediately(appended)) {
    await sendFileNotifications(services, caller);
  }
  return redactDecision(appended.entry);
}
