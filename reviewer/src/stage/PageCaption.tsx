import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfficeKind } from '../../../core/fileKinds';
import { formatMillimeters } from '../../../core/i18n/format';
import type { ReviewPage, ReviewVersion } from '../../../core/records/review';

interface PageCaptionProps {
  page: ReviewPage;
  version: ReviewVersion;
}

export function PageCaption({
  page: { index, physicalSize },
  version: { kind, pageCount },
}: PageCaptionProps): ReactNode {
  const { t, i18n } = useTranslation('reviewer');
  return (
    <p className="page-caption caption">
      {pageCount > 1 && (
        <span className="page-position">{`${index + 1} / ${pageCount}`}</span>
      )}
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
