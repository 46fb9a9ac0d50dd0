import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../core/records/proofs';
import { spacing } from '../../../core/theme';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import StatusChip from '../StatusChip';
import Thumbnail from '../Thumbnail';

const THUMBNAIL_SIZE = 56;

interface VersionHeadingProps {
  version: Version;
}

export default function VersionHeading({
  version,
}: VersionHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Thumbnail imageKey={version.thumbnailKey} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="section">
            {t('version', { number: version.number })}
          </AppText>
          <StatusChip status={version.decision} />
        </View>
        <AppText variant="label" color="textSecondary" numberOfLines={2}>
          {version.originalName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
