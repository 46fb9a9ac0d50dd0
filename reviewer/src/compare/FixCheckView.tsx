import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_COMPARISONS } from '../../../core/compare/comparisonQuery';
import { buildFixCheckSections } from '../../../core/compare/fixCheckSections';
import {
  findPreviousPair,
  type VersionPair,
} from '../../../core/compare/versionPair';
import { QueryStatus } from '../components/QueryStatus';
import { useStoredThreads, useVersions } from '../review/useVersionContent';
import { ComparisonProgress } from './ComparisonProgress';
import './fixCheck.css';
import { RequestCard, UnrequestedChangeCard } from './FixCheckCards';
import { TopBar, type ComparisonViewProps } from './TopBar';
import { useComparisons } from './useComparisons';
import { usePairPages } from './usePairPages';

function FixCheckList({ pair }: { pair: VersionPair }): ReactNode {
  const { t } = useTranslation('compare');
  const query = useComparisons(pair);
  const threads = useStoredThreads(pair.versionA.id);
  const { pagesA, pagesB, unloadedQuery } = usePairPages(pair);

  if (unloadedQuery) {
    return <QueryStatus query={unloadedQuery} />;
  }
  const comparisons = query.data ?? NO_COMPARISONS;
  const sections = buildFixCheckSections(t, pair, {
    threads,
    pagesA,
    pagesB,
    comparisons,
  });
  return (
    // Focusable so that the keyboard can scroll it.
    <section
      className="fix-check"
      aria-label={t('fixCheck.title')}
      tabIndex={0}
    >
      <ComparisonProgress query={query} pair={pair} />
      {sections.map(({ title, note, data }) => (
        <section key={title} aria-label={title}>
          <h2>{title}</h2>
          {note && <p className="secondary-text">{note}</p>}
          {data.map(item =>
            'thread' in item ? (
              <RequestCard key={item.id} request={item} />
            ) : (
              <UnrequestedChangeCard key={item.id} change={item} />
            ),
          )}
        </section>
      ))}
    </section>
  );
}

export default function FixCheckView({
  version,
  onClose,
}: ComparisonViewProps): ReactNode {
  const { t } = useTranslation('compare');
  const pair = findPreviousPair(useVersions(), version);
  return (
    <>
      <TopBar title={t('fixCheck.title')} onClose={onClose} />
      {pair ? (
        <FixCheckList pair={pair} />
      ) : (
        <p className="empty-state">{t('singleVersion.title')}</p>
      )}
    </>
  );
}
