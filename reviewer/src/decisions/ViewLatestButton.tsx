import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { useReviewStore } from '../review/reviewStore';
import { openVersion } from '../review/viewStore';

export function ViewLatestButton(): ReactNode {
  const { t } = useTranslation('viewer');
  const latestVersionId = useReviewStore(review => review.file.latestVersionId);
  return (
    <Button variant="primary" onClick={() => openVersion(latestVersionId)}>
      {t('versions.viewLatest')}
    </Button>
  );
}
