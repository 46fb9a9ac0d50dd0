import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProofFile } from '../../../core/records/proofs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperation } from '../../hooks/useOperation';
import { showSuccessToast } from '../../utils/toasts';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import OperationDialog from '../OperationDialog';
import TextEditSheet from '../TextEditSheet';

interface ManageSectionProps {
  file: ProofFile;
  onFileDeleted: () => void;
}

export default function ManageSection({
  file,
  onFileDeleted,
}: ManageSectionProps): ReactElement {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const renaming = useOperation('renameFile', {
    errorDisplay: 'inline',
    onSuccess: closeSheet,
  });
  const deletion = useOperation('deleteFile', {
    errorDisplay: 'inline',
    onSuccess: onFileDeleted,
  });
  const archiving = useOperation('archiveFile', {
    onSuccess: () => showSuccessToast(t('fileActions.archived')),
  });
  const fileId = file.id;
  const rowProps = { trailing: null, disabled: !isOnline };

  return (
    <ListGroup>
      <ListRow
        icon={Pencil}
        title={t('fileActions.rename')}
        onPress={() => setOpenSheet('rename')}
        {...rowProps}
      />
      {file.state === 'active' && (
        <ListRow
          icon={Archive}
          title={t('fileActions.archive')}
          isLoading={archiving.isPending}
          onPress={() => archiving.mutate({ fileId })}
          {...rowProps}
        />
      )}
      <ListRow
        icon={Trash}
        title={t('fileActions.delete')}
        isDestructive
        onPress={() => setOpenSheet('delete')}
        {...rowProps}
      />
      <TextEditSheet
        isVisible={openSheet === 'rename'}
        title={t('fileActions.rename')}
        field="fileName"
        label={t('upload.name')}
        hint={t('upload.nameHint')}
        savedText={file.name}
        isSaving={renaming.isPending}
        error={renaming.error}
        onSave={name => renaming.mutate({ fileId, name })}
        onClose={closeSheet}
      />
      <OperationDialog
        isVisible={openSheet === 'delete'}
        title={t('fileActions.deleteTitle', { name: file.name })}
        message={t('fileActions.deleteMessage')}
        confirmLabel={t('fileActions.delete')}
        mutation={deletion}
        input={{ fileId }}
        onClose={closeSheet}
      />
    </ListGroup>
  );
}
