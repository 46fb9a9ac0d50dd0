import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfficeKind } from '../../../core/fileKinds';
import { formatMillimeters } from '../../../core/i18n/format';
import type { FileKind } from '../../../core/records/proofs';
import type { ReviewPage } from '../../../core/records/review';

interface PageCaptionProps {
  page: ReviewPage;
  kind: FileKind | null;
}

export function PageCaption({
  page: { physicalSize },
  kind,
}: PageCaptionProps): ReactNode {
  const { t, i18n } = useTranslation('reviewer');
  return (
    <p className="page-caption caption">
      {physicalSize && (
        <strong>
          {t('caption.physicalSize', {
            width: formatMillimeters(physicalSize.widthPt, i18n.language),
            height: formatMillimeters(physicalSize.heightPt, i18n.language),
          })}
        </strong>
      )}
      <span>{t('caption.screenColor')}</span>
      {isOfficeKind(kind) && (
        <span>{t('caption.converted', { format: kind.toUpperCase() })}</span>
      )}
    </p>
  );
}
