import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REFUSED_UPLOADS_QUERY } from '../../api/uploads';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import { useRecords } from '../../hooks/useRecords';
import Button from '../Button';
import Notice from '../Notice';

interface RefusalNoticesProps {
  /** Restricts the notices to one file. */
  fileId?: string;
}

/** Uploads that the server refused after the owner had left the upload screen. */
export default function RefusalNotices({
  fileId,
}: RefusalNoticesProps): ReactNode {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { data: uploads = [] } = useRecords(REFUSED_UPLOADS_QUERY);
  const dismissal = useOperation('discardUpload');

  return uploads
    .filter(upload => fileId === undefined || upload.targetFileId === fileId)
    .map(upload => (
      <Notice
        key={upload.id}
        icon={FileX}
        color="danger"
        title={t(
          upload.createsFile ? 'upload.fileRefused' : 'upload.versionRefused',
          { name: upload.fileName },
        )}
        message={getErrorMessage(upload.refusalCode)}
      >
        <Button
          label={t('upload.dismiss')}
          variant="secondary"
          disabled={!isOnline || dismissal.isPending}
          onPress={() => dismissal.mutate({ uploadId: upload.id })}
        />
      </Notice>
    ));
}
