import FileX from 'lucide-react-native/icons/file-x';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import FileOverview from '../components/fileDetail/FileOverview';
import QueryFallback from '../components/QueryFallback';
import ScreenScrollView from '../components/ScreenScrollView';
import RefusalNotices from '../components/upload/RefusalNotices';
import { useFile } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';
import { showSuccessToast } from '../utils/toasts';

export default function FileDetailScreen({
  navigation,
  route,
}: ScreenProps<'FileDetail'>): ReactElement {
  const { fileId } = route.params;
  const { t } = useTranslation('app');
  const fileQuery = useFile(fileId);
  const file = fileQuery.data;
  const title = file?.name ?? '';

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function openFileList(): void {
    navigation.popTo('Tabs', { screen: 'Files' });
  }

  function handleFileDeleted(): void {
    openFileList();
    showSuccessToast(t('fileActions.deleted'));
  }

  if (file === undefined) {
    return <QueryFallback queries={[fileQuery]} />;
  }
  if (file === null) {
    return (
      <ScreenScrollView>
        <RefusalNotices fileId={fileId} />
        <EmptyState icon={FileX} title={t('fileDetail.missingTitle')}>
          <Button
            label={t('fileDetail.backToFiles')}
            variant="secondary"
            onPress={openFileList}
          />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <FileOverview key={fileId} file={file} onFileDeleted={handleFileDeleted} />
  );
}
