import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../core/theme';
import { FILE_LIST_QUERY } from '../../api/files';
import { useNewFileButton } from '../../hooks/files/useNewFileButton';
import { useRecords } from '../../hooks/useRecords';
import IconButton from '../IconButton';

export default function NewFileButton(): ReactElement {
  const { t } = useTranslation('app');
  const buttonProps = useNewFileButton();
  const { data: files = [] } = useRecords(FILE_LIST_QUERY);
  return (
    <IconButton
      icon={Plus}
      label={t('upload.newFile')}
      // The empty list has a filled button of its own.
      isFilled={files.length > 0}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.lg },
});
