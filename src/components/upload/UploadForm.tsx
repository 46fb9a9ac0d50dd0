import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadState } from '../../hooks/upload/useUpload';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import ScreenScrollView from '../ScreenScrollView';
import DiscardUploadGuard from './DiscardUploadGuard';
import PickedFileCard from './PickedFileCard';
import ProcessingStatus from './ProcessingStatus';
import SourcePicker from './SourcePicker';

interface UploadFormProps extends PropsWithChildren {
  upload: UploadState;
  introduction: string;
  hasUnsavedText?: boolean;
  onSubmit: () => void;
}

/** `children` are extra fields, shown above the Upload button. */
export default function UploadForm({
  upload,
  introduction,
  hasUnsavedText = false,
  onSubmit,
  children,
}: UploadFormProps): ReactElement {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const errorMessage = upload.error ? getErrorMessage(upload.error) : null;
  const isSending = upload.progress !== null;
  useAnnouncement(errorMessage);

  if (upload.isProcessing) {
    return (
      <ScreenScrollView>
        <ProcessingStatus version={upload.processingVersion} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <AppText color="textOnRaised">{introduction}</AppText>
      {errorMessage !== null && (
        <Notice
          icon={CircleAlert}
          color="danger"
          title={t('upload.errorTitle')}
          message={errorMessage}
        />
      )}
      {upload.file ? (
        <PickedFileCard
          file={upload.file}
          progress={upload.progress}
          onRemove={upload.removeFile}
        />
      ) : (
        <SourcePicker upload={upload} />
      )}
      {children}
      {isSending && (
        <Button
          label={t('upload.cancel')}
          variant="secondary"
          onPress={upload.cancelUpload}
        />
      )}
      {upload.file && !isSending && (
        <Button
          label={t('upload.submit')}
          icon={Upload}
          disabled={!isOnline}
          onPress={onSubmit}
        />
      )}
      {(isSending || hasUnsavedText) && <DiscardUploadGuard />}
    </ScreenScrollView>
  );
}
