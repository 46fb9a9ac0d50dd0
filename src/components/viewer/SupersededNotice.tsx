import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../../core/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import TextButton from './TextButton';
import { useViewedVersion } from './ViewerContext';

interface SupersededNoticeProps {
  onSelect: (versionId: string) => void;
}

export default function SupersededNotice({
  onSelect,
}: SupersededNoticeProps): ReactElement | null {
  const { t } = useTranslation('viewer');
  const { file, version } = useViewedVersion();
  const { latestVersionId, latestVersionNo } = file;
  const [initialVersionNo] = useState(latestVersionNo);
  const arrivalMessage =
    latestVersionNo > initialVersionNo
      ? t('versions.arrived', { number: latestVersionNo })
      : null;
  useAnnouncement(arrivalMessage);

  if (latestVersionId === null || version.number >= latestVersionNo) {
    return null;
  }
  return (
    <View style={[commonStyles.row, styles.notice]}>
      <AppText variant="label" color="textOnRaised" style={commonStyles.fill}>
        {arrivalMessage ?? t('versions.readOnly')}
      </AppText>
      <TextButton
        label={t('versions.viewLatest')}
        onPress={() => onSelect(latestVersionId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});
