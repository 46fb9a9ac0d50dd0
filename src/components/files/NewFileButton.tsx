import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../core/theme';
import { useNewFileButton } from '../../hooks/files/useNewFileButton';
import IconButton from '../IconButton';

export default function NewFileButton(): ReactElement {
  const { t } = useTranslation('app');
  const buttonProps = useNewFileButton();
  return (
    <IconButton
      icon={Plus}
      label={t('upload.newFile')}
      isFilled
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.lg },
});
