import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/i18n/format';
import type { ProofFile } from '../../../core/records/proofs';
import { spacing } from '../../../core/theme';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import StatusChip from '../StatusChip';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';

const THUMBNAIL_SIZE = 76;

interface FileRowProps {
  file: ProofFile;
}

function FileRow({ file }: FileRowProps): ReactElement {
  const { t, i18n } = useTranslation('app');
  const navigation = useNavigation();
  const versionCount =
    file.latestVersionNo + (file.unfinishedVersionId ? 1 : 0);

  return (
    <Touchable
      onPress={() => navigation.navigate('FileDetail', { fileId: file.id })}
      style={[commonStyles.listCard, styles.row]}
    >
      <Thumbnail imageKey={file.thumbnailKey} size={THUMBNAIL_SIZE} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('files.versionCount', { count: versionCount })} ·{' '}
          {formatDate(file.updatedAt, i18n.language)}
        </AppText>
        <View style={styles.status}>
          <StatusChip status={file.status} />
        </View>
      </View>
    </Touchable>
  );
}

export default memo(FileRow);

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: spacing.lg },
  status: { flexDirection: 'row', marginTop: spacing.sm },
});
