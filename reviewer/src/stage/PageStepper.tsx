import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onTurnPage: (offset: number) => void;
}

export function PageStepper({
  pageIndex,
  pageCount,
  onTurnPage,
}: PageStepperProps): ReactNode {
  const { t } = useTranslation('viewer');
  return (
    <div className="page-stepper floating">
      <IconButton
        icon={ChevronLeft}
        label={t('pages.previous')}
        aria-disabled={pageIndex === 0}
        onClick={() => onTurnPage(-1)}
      />
      <span aria-live="polite">{`${pageIndex + 1} / ${pageCount}`}</span>
      <IconButton
        icon={ChevronRight}
        label={t('pages.next')}
        aria-disabled={pageIndex === pageCount - 1}
        onClick={() => onTurnPage(1)}
      />
    </div>
  );
}
