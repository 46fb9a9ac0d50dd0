import { Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDraftContent } from '../../../core/drafts/draft';
import type { ReviewVersion } from '../../../core/records/review';
import { filterThreads } from '../../../core/threads/threads';
import { useDraftStore } from '../drafts/draftStore';
import { useOpenedPageIndexes } from '../review/openedPages';
import { useStoredThreads } from '../review/useVersionContent';

/** Informs only; none of these blocks an approval. */
export function ApprovalReminders({
  version,
}: {
  version: ReviewVersion;
}): ReactNode {
  const { t } = useTranslation('reviewer');
  const unopenedPageCount =
    version.pageCount - useOpenedPageIndexes(version.id).length;
  const openThreadCount = filterThreads(
    useStoredThreads(version.id),
    'open',
  ).length;
  const hasUnsentComment = useDraftStore(
    ({ draft, outbox }) =>
      hasDraftContent(draft) || outbox.some(entry => entry.status === 'failed'),
  );

  const reminders = [
    unopenedPageCount > 0 &&
      t('decision.unopenedPages', { count: unopenedPageCount }),
    openThreadCount > 0 &&
      t('decision.openComments', { count: openThreadCount }),
    hasUnsentComment && t('decision.unsentComment'),
  ].filter(reminder => reminder !== false);
  return reminders.map(reminder => (
    <p key={reminder} className="reminder">
      <Info size={18} />
      {reminder}
    </p>
  ));
}
