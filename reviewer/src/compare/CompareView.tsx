import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findDefaultPair } from '../../../core/compare/versionPair';
import { useVersions } from '../review/useVersionContent';
import './compare.css';
import { TopBar, type ComparisonViewProps } from './TopBar';
import { VersionComparison } from './VersionComparison';

export default function CompareView({
  version,
  onClose,
}: ComparisonViewProps): ReactNode {
  const { t } = useTranslation('compare');
  const pair = findDefaultPair(useVersions(), version);
  return (
    <div className="compare-view">
      <TopBar title={t('title')} onClose={onClose} />
      {pair ? (
        <VersionComparison initialPair={pair} />
      ) : (
        <p className="empty-state">{t('singleVersion.title')}</p>
      )}
    </div>
  );
}
