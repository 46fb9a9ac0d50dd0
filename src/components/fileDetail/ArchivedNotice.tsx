import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuotaGuard } from '../../context/QuotaContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import Button from '../Button';
import Notice from '../Notice';

interface ArchivedNoticeProps {
  fileId: string;
}

export default function ArchivedNotice({
  fileId,
}: ArchivedNoticeProps): ReactElement {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const { reportError } = useQuotaGuard();
  const restoration = useOperation('restoreFile', {
    onError: error => reportError(error, fileId),
  });

  return (
    <Notice
      icon={Archive}
      title={t('fileDetail.archivedTitle')}
      message={t('fileDetail.archivedMessage')}
    >
      <Button
        label={t('fileActions.restore')}
        variant="secondary"
        isLoading={restoration.isPending}
        disabled={!isOnline}
        onPress={() => restoration.mutate({ fileId })}
      />
    </Notice>
  );
}
