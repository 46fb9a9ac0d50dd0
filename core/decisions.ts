import type { DecisionSummary } from './records/proofs';
import type { ReviewDecision } from './records/review';

/** An owner's entries are grouped by the named person; reviewers are never merged by name. */
function getDeciderKey(entry: ReviewDecision): string {
  return entry.authorType === 'owner'
    ? `recorded:${entry.subjectName?.toLowerCase()}`
    : `reviewer:${entry.authorId}`;
}

/** Each decider's newest verdict, unless the owner set it aside. Oldest first. */
export function getStandingDecisions<Entry extends ReviewDecision>(
  log: readonly Entry[],
): Entry[] {
  const orderedLog = [...log].sort((a, b) => a.sequence - b.sequence);
  const verdicts = orderedLog.filter(entry => entry.action !== 'set-aside');
  const newestByDecider = new Map(
    verdicts.map(entry => [getDeciderKey(entry), entry]),
  );
  const setAsideIds = new Set(log.map(entry => entry.setAsideDecisionId));
  return verdicts.filter(
    entry =>
      newestByDecider.get(getDeciderKey(entry)) === entry &&
      !setAsideIds.has(entry.id),
  );
}

/** Any standing rejection rejects the version; otherwise one approval approves it. */
export function summarizeDecisions(
  log: readonly ReviewDecision[],
): DecisionSummary {
  const standing = getStandingDecisions(log);
  const rejections = standing.filter(entry => entry.action === 'rejected');
  const deciding = rejections.at(-1) ?? standing.at(-1);
  if (!deciding) {
    return {
      decision: 'pending',
      decidedBy: null,
      decidedByType: null,
      decidedAt: null,
      decisionNote: null,
      decisionCount: log.length,
    };
  }
  return {
    decision: rejections.length > 0 ? 'rejected' : 'approved',
    decidedBy: deciding.subjectName ?? deciding.authorName,
    decidedByType: deciding.authorType,
    decidedAt: deciding.createdAt,
    decisionNote: deciding.note,
    decisionCount: log.length,
  };
}
