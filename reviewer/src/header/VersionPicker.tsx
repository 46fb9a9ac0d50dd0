import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../core/i18n/format';
import type { ReviewVersion } from '../../../core/records/review';
import { Select } from '../components/Select';
import { useVersions } from '../review/useVersionContent';
import { openVersion } from '../review/viewStore';

export function VersionPicker({
  version,
}: {
  version: ReviewVersion;
}): ReactNode {
  const { t, i18n } = useTranslation(['common', 'viewer']);
  const versions = useVersions();

  const currentLabel = t('version', { number: version.number });
  if (versions.length === 1) {
    return <span className="version-label">{currentLabel}</span>;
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
      className="button-secondary version-picker"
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
