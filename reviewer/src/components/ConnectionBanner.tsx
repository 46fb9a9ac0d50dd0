import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../browser/useIsOnline';
import { useHasPollingFailed } from '../review/useReviewPolling';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const isOnline = useIsOnline();
  const hasPollingFailed = useHasPollingFailed();
  if (isOnline && !hasPollingFailed) {
    return null;
  }
  return (
    <div className="banner banner-warning">
      <WifiOff size={16} />
      {isOnline ? t('errors:unavailable') : t('offline')}
    </div>
  );
}
