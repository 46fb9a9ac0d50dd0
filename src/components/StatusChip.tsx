import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileStatus } from '../../core/records/proofs';
import { statusColors } from '../../core/theme';
import Chip from './Chip';

const STATUS_ICONS: Record<FileStatus, LucideIcon> = {
  pending: Clock,
  approved: CircleCheck,
  rejected: CircleX,
  processing: Loader,
  failed: TriangleAlert,
};

interface StatusChipProps {
  status: FileStatus;
}

export default function StatusChip({ status }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`status.${status}`)}
      icon={STATUS_ICONS[status]}
      tint={statusColors[status]}
    />
  );
}
