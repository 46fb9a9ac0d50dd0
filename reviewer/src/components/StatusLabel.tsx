import { CircleCheck, CircleX, Clock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionStatus } from '../../../core/records/proofs';
import { statusColors } from '../../../core/theme';

const STATUS_ICONS = {
  pending: Clock,
  approved: CircleCheck,
  rejected: CircleX,
};

interface StatusIconProps {
  status: DecisionStatus;
  size: number;
}

export function StatusIcon({ status, size }: StatusIconProps): ReactNode {
  const Icon = STATUS_ICONS[status];
  return <Icon size={size} color={statusColors[status]} />;
}

export function StatusLabel({ status }: { status: DecisionStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <span
      className="status-label"

      style={{ color: statusColors[status] }}
    >
      <StatusIcon status={status} size={14} />
      {t(`status.${status}`)}
    </span>
  );
}
