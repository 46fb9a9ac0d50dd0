import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeDecisions } from '../../../core/decisions';
import { formatDate } from '../../../core/i18n/format';
import type { ReviewVersion } from '../../../core/records/review';
import { Select } from '../components/Select';
import { StatusLabel } from '../components/StatusLabel';
import { useDecisionLog, useVersions } from '../review/useVersionContent';
import { openVersion } from '../review/viewStore';

export function VersionPicker({
  version,
}: {
  version: ReviewVersion;
}): ReactNode {
  const { t, i18n } = useTranslation(['common', 'viewer']);
  const versions = useVersions();
  // The log has this reviewer's decision before a poll updates `version`.
  const summary = summarizeDecisions(useDecisionLog(version.id));

  const currentLabel = (
    <span className="version-label">
      <span>{t('version', { number: version.number })}</span>
      <StatusLabel status={summary.decision} />
    </span>
  );
  if (versions.length === 1) {
    return currentLabel;
  }
  const options = versions.map(({ id, number, decision, createdAt }) => ({
    value: id,
    label: [
      t('version', { number }),
      t(`status.${decision}`),
      formatDate(createdAt, i18n.language),
    ].join(' · '),
  }));
  return (
    <Select
      className="version-picker"
      label={t('viewer:versions.label')}
      value={version.id}
      options={options}
      onChange={openVersion}
    >
      {currentLabel}
      <ChevronDown size={16} />
    </Select>
  );
}
