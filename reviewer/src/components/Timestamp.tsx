import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../core/i18n/format';
import type { EpochMillis } from '../../../core/records/base';

export function Timestamp({ time }: { time: EpochMillis }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <time dateTime={new Date(time).toISOString()}>
      {formatDateTime(time, i18n.language)}
    </time>
  );
}
