import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryFallback from '../components/QueryFallback';
import UploadForm from '../components/upload/UploadForm';
import { useUpload } from '../hooks/upload/useUpload';
import { useFile } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';

export default function AddVersionScreen({
  navigation,
  route,
}: ScreenProps<'AddVersion'>): ReactElement {
  const { fileId } = route.params;
  const { t } = useTranslation('app');
  const fileQuery = useFile(fileId);
  const file = fileQuery.data;
  const upload = useUpload({
    proofFile: file,
    onFinished: () => navigation.popTo('FileDetail', { fileId }),
  });

  if (!file) {
    return <QueryFallback queries={[fileQuery]} />;
  }
  return (
    <UploadForm
      upload={upload}
      introduction={t('upload.addVersionIntroduction', {
        number: file.latestVersionNo + 1,
        name: file.name,
      })}
      onSubmit={() => upload.startUpload({ type: 'new-version', fileId })}
    />
  );
}
