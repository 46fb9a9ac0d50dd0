import type { TFunction } from 'i18next';
import type { Decision } from '../records/feedback';
import type { Thread } from '../threads/threads';
import { formatNumberRanges } from './formatNumberRanges';

export interface LabeledValue {
  label: string;
  value: string;
}

function describeOpenedPages(
  t: TFunction<'signOff'>,
  { openedPageIndexes }: Decision,
  pageCount: number,
): string {
  const counts = { opened: openedPageIndexes.length, total: pageCount };
  if (counts.opened === 0 || counts.opened === pageCount) {
    return t('entry.pageRatio', counts);
  }
  const pages = formatNumberRanges(openedPageIndexes.map(index => index + 1));
  return t('entry.pageRatioWithList', { ...counts, pages });
}

function describeOpenThreads(
  t: TFunction<'signOff'>,
  entry: Decision,
  threads: readonly Thread[],
): string {
  const openThreadIds = new Set(entry.openThreadIds);
  if (openThreadIds.size === 0) {
    return t('entry.noOpenThreads');
  }
  const numbers = threads
    .filter(thread => openThreadIds.has(thread.id))
    .map(thread => thread.number);
  return t('entry.openThreadList', {
    total: openThreadIds.size,
    numbers: formatNumberRanges(numbers),
  });
}

/** What a log entry records, as both the app and the certificate list it. */
export function describeEvidence(
  t: TFunction<'signOff'>,
  entry: Decision,
  pageCount: number,
  threads: readonly Thread[],
): LabeledValue[] {
  const evidence: LabeledValue[] = [
    { label: t('entry.statement'), value: entry.statement },
  ];
  if (entry.authorType === 'reviewer') {
    evidence.push({
      label: t('entry.openedPages'),
      value: describeOpenedPages(t, entry, pageCount),
    });
  }
  evidence.push({
    label: t('entry.openThreads'),
    value: describeOpenThreads(t, entry, threads),
  });
  return evidence;
}
