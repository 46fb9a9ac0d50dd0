import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewPage } from '../../../core/records/review';
import {
  filterThreads,
  getPageThreads,
  type Thread,
} from '../../../core/threads/threads';
import { CountBadge } from '../components/CountBadge';
import { openPage, useViewStore } from '../review/viewStore';
import { Thumbnails } from './Thumbnails';

interface PageNavigationProps {
  pages: ReviewPage[];
  threads: Thread[];
}

/** Thumbnails that count each page's open threads. */
export function PageNavigation({
  pages,
  threads,
}: PageNavigationProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const pageIndex = useViewStore(view => view.pageIndex);
  const openThreads = filterThreads(threads, 'open');

  function countThreads(page: ReviewPage): number {
    return getPageThreads(openThreads, page.index).length;
  }

  function describePage(page: ReviewPage): string {
    const count = countThreads(page);
    return count > 0 ? t('decision.openComments', { count }) : '';
  }

  return (
    <Thumbnails
      pages={pages}
      currentIndex={pageIndex}
      onSelect={openPage}
      renderBadge={page => <CountBadge count={countThreads(page)} />}
      describePage={describePage}
    />
  );
}
