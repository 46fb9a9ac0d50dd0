import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { useQuotaGuard } from '../../context/QuotaContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import Button from '../Button';
import Notice from '../Notice';

interface FailedVersionProps {
  file: ProofFile;
  version: Version;
  /** Deleting a file's only version deletes the file. */
  onFileDeleted: () => void;
}

export default function FailedVersion({
  file,
  version,
  onFileDeleted,
}: FailedVersionProps): ReactElement {
  const { t } = useTranslation(['app', 'common']);
  const isOnline = useIsOnline();
  const { reportError } = useQuotaGuard();
  const retry = useOperation('retryVersion', {
    onError: error => reportError(error, file.id),
  });
  const deletion = useOperation('deleteFailedVersion', {
    onSuccess: file.latestVersionId === null ? onFileDeleted : undefined,
  });
  const isDisabled = !isOnline || retry.isPending || deletion.isPending;

  return (
    <Notice
      icon={TriangleAlert}
      color="danger"
      title={t('fileDetail.failedTitle')}
      message={t('fileDetail.failedMessage')}
    >
      <Button
        label={t('common:actions.retry')}
        variant="secondary"
        isLoading={retry.isPending}
        disabled={isDisabled}
        onPress={() => retry.mutate({ versionId: version.id })}
      />
      <Button
        label={t('common:actions.delete')}
        variant="danger"
        isLoading={deletion.isPending}
        disabled={isDisabled}
        onPress={() => deletion.mutate({ versionId: version.id })}
      />
    </Notice>
  );
}
