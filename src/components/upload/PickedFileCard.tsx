import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMegabytes } from '../../../core/i18n/format';
import { colors } from '../../../core/theme';
import type { LocalFile } from '../../services/device';
import AppText from '../AppText';
import Card from '../Card';
import { commonStyles } from '../commonStyles';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';

interface PickedFileCardProps {
  file: LocalFile;
  progress: number | null;
  onRemove: () => void;
}

export default function PickedFileCard({
  file,
  progress,
  onRemove,
}: PickedFileCardProps): ReactElement {
  const { t, i18n } = useTranslation('app');
  const size = formatMegabytes(file.sizeBytes, i18n.language);

  return (
    <Card>
      <View style={commonStyles.row}>
        <FileText size={32} strokeWidth={1.5} color={colors.textOnRaised} />
        <View style={commonStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {file.name ?? t('upload.unnamedFile')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {progress === null
              ? t('megabytes', { size })
              : t('upload.progress', {
                  sent: formatMegabytes(
                    file.sizeBytes * progress,
                    i18n.language,
                  ),
                  size,
                })}
          </AppText>
        </View>
        {progress === null && (
          <IconButton
            icon={X}
            label={t('upload.removeFile')}
            color="textOnRaised"
            onPress={onRemove}
          />
        )}
      </View>
      {progress !== null && (
        <ProgressBar label={t('upload.uploading')} fraction={progress} />
      )}
    </Card>
  );
}
