import type { TFunction } from 'i18next';
import { getStandingDecisions } from '../decisions';
import type { Authorship } from '../records/base';
import type { ReviewDecision } from '../records/review';
import type { Thread } from './threads';

export interface DecisionLogLine<Entry extends ReviewDecision> {
  entry: Entry;
  description: string;
  isStanding: boolean;
  /** Why a verdict no longer counts; null for a standing verdict or a set-aside entry. */
  supersededLabel: string | null;
}

/** The owner is always labeled as such, with or without a display name. */
export function formatAuthorName(
  t: TFunction<'viewer'>,
  { authorType, authorName }: Pick<Authorship, 'authorType' | 'authorName'>,
): string {
  if (authorType === 'reviewer') {
    return authorName;
  }
  return authorName === ''
    ? t('owner', { ns: 'common' })
    : t('namedOwner', { name: authorName });
}

export function describeThreadLocation(
  t: TFunction<'viewer'>,
  { mark }: Pick<Thread, 'mark'>,
): string {
  return mark
    ? t('page', { ns: 'common', number: mark.pageIndex + 1 })
    : t('threads.wholeFile');
}

export function describeDecision(
  t: TFunction<'viewer'>,
  entry: Pick<
    ReviewDecision,
    'action' | 'authorType' | 'authorName' | 'subjectName'
  >,
): string {
  const author = formatAuthorName(t, entry);
  if (entry.authorType === 'reviewer' && entry.action !== 'set-aside') {
    return t(`decisionLog.reviewer.${entry.action}`, { name: author });
  }
  return t(`decisionLog.owner.${entry.action}`, {
    owner: author,
    name: entry.subjectName,
  });
}

/** Newest first. */
export function describeDecisionLog<Entry extends ReviewDecision>(
  t: TFunction<'viewer'>,
  log: readonly Entry[],
): DecisionLogLine<Entry>[] {
  const standingEntries = new Set(getStandingDecisions(log));
  const setAsideIds = new Set(log.map(entry => entry.setAsideDecisionId));

  function getSupersededLabel(entry: Entry): string | null {
    if (entry.action === 'set-aside' || standingEntries.has(entry)) {
      return null;
    }
    return setAsideIds.has(entry.id)
      ? t('decisionLog.setAside')
      : t('decisionLog.changed');
  }

  return [...log]
    .sort((a, b) => b.sequence - a.sequence)
    .map(entry => ({
      entry,
      description: describeDecision(t, entry),
      isStanding: standingEntries.has(entry),
      supersededLabel: getSupersededLabel(entry),
    }));
}
