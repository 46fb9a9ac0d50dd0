import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewVersion } from '../../../core/records/review';
import { IconButton } from '../components/Button';
import './shared.css';

export interface ComparisonViewProps {
  /** The version that the reviewer was viewing. */
  version: ReviewVersion;
  onClose: () => void;
}

interface TopBarProps {
  title: string;
  onClose: () => void;
}

export function TopBar({ title, onClose }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <header className="compare-top-bar">
      <IconButton
        autoFocus
        icon={ArrowLeft}
        label={t('actions.back')}
        onClick={onClose}
      />
      <h1>{title}</h1>
    </header>
  );
}
