import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getActiveCount } from '../../../core/fileUsage';
import type { ProofFile } from '../../../core/records/proofs';
import { FILE_LIST_QUERY } from '../../api/files';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import { useRecords } from '../../hooks/useRecords';
import { showSuccessToast } from '../../utils/toasts';
import Button from '../Button';
import ErrorText from '../ErrorText';
import ListHeading from '../ListHeading';
import ListRow from '../ListRow';

interface ArchiveSuggestionsProps {
  /** Never suggested: the owner is trying to work on it. */
  blockedFileId?: string;
  onSlotFreed: () => void;
}

export default function ArchiveSuggestions({
  blockedFileId,
  onSlotFreed,
}: ArchiveSuggestionsProps): ReactNode {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const { data: files = [] } = useRecords(FILE_LIST_QUERY);
  const archiving = useOperation('archiveFile', { errorDisplay: 'inline' });
  const suggestions = files.filter(
    file => file.id !== blockedFileId && getActiveCount(file) > 0,
  );

  function archiveFile(file: ProofFile): void {
    const isLastSuggestion = suggestions.length === 1;
    archiving.mutate(
      { fileId: file.id },
      {
        onSuccess: () => {
          if (isLastSuggestion) {
            onSlotFreed();
            showSuccessToast(t('quota.slotFreed'));
          }
        },
      },
    );
  }

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View>
      <ListHeading>{t('quota.archiveHint')}</ListHeading>
      {suggestions.map(file => (
        <ListRow
          key={file.id}
          title={file.name}
          trailing={
            <Button
              label={t('fileActions.archive')}
              aria-label={t('quota.archiveFile', { name: file.name })}
              variant="secondary"
              isLoading={
                archiving.isPending && archiving.variables.fileId === file.id
              }
              disabled={!isOnline || archiving.isPending}
              onPress={() => archiveFile(file)}
            />
          }
        />
      ))}
      <ErrorText error={archiving.error} />
    </View>
  );
}
