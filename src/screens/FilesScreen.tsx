import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../core/theme';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import FileRow from '../components/files/FileRow';
import SearchField from '../components/files/SearchField';
import ListHeading from '../components/ListHeading';
import LoadingState from '../components/LoadingState';
import PagedList from '../components/PagedList';
import QueryFallback from '../components/QueryFallback';
import QuotaBar from '../components/quota/QuotaBar';
import RefusalNotices from '../components/upload/RefusalNotices';
import { usePlan } from '../hooks/billing/usePlan';
import { useFileList } from '../hooks/files/useFileList';
import { useNewFileButton } from '../hooks/files/useNewFileButton';

export default function FilesScreen(): ReactElement {
  const { t } = useTranslation('app');
  const plan = usePlan();
  const newFileButton = useNewFileButton();
  const [searchText, setSearchText] = useState('');
  const { files, isSearching, isDebouncing, query, paging } =
    useFileList(searchText);

  function renderEmptyState(): ReactElement {
    if (isDebouncing) {
      return <LoadingState />;
    }
    if (!query.data) {
      return <QueryFallback queries={[query]} />;
    }
    if (isSearching) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('files.noMatchTitle')}
          message={t('files.noMatchMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('files.emptyTitle')}
        message={t('files.emptyMessage')}
      >
        <Button label={t('files.upload')} icon={Upload} {...newFileButton} />
      </EmptyState>
    );
  }

  return (
    <PagedList
      testID="file-list"
      data={files}
      paging={paging}
      ListHeaderComponent={
        <View style={styles.header}>
          {(files.length > 0 || searchText !== '') && (
            <SearchField text={searchText} onChangeText={setSearchText} />
          )}
          {plan === 'free' && !isSearching && <QuotaBar />}
          <RefusalNotices />
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: file, index }) => (
        <View>
          {file.state === 'archived' &&
            files[index - 1]?.state !== 'archived' && (
              <ListHeading>{t('files.archived')}</ListHeading>
            )}
          <FileRow file={file} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
