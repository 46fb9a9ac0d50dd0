import { Layers, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Spinner } from '../components/Spinner';
import { useReviewStore } from '../review/reviewStore';
import { useVersions } from '../review/useVersionContent';
import { updateView, useViewStore } from '../review/viewStore';

export function Banners(): ReactNode {
  const { t } = useTranslation(['common', 'errors', 'viewer']);
  const isProcessing = useReviewStore(review => review.file.isProcessing);
  const hasNewVersionNotice = useViewStore(view => view.hasNewVersionNotice);
  const [latestVersion] = useVersions();

  return (
    <div className="banners" aria-live="polite">
      <ConnectionBanner />
      {isProcessing && (
        <div className="banner">
          <Spinner />
          {t('errors:version-processing')}
        </div>
      )}
      {hasNewVersionNotice && !isProcessing && (
        <div className="banner banner-notice">
          <Layers size={16} />
          {t('viewer:versions.arrived', { number: latestVersion.number })}
          <IconButton
            icon={X}
            label={t('actions.close')}
            onClick={() => updateView({ hasNewVersionNotice: false })}
          />
        </div>
      )}
    </div>
  );
}
