import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../core/records/proofs';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../../core/theme';
import BottomSheet from '../BottomSheet';
import { commonStyles } from '../commonStyles';
import DecisionLog from '../decisions/DecisionLog';
import StatusChip from '../StatusChip';
import Touchable from '../Touchable';
import VersionPicker from '../VersionPicker';
import SupersededNotice from './SupersededNotice';
import { useViewedVersion } from './ViewerContext';

interface VersionBarProps {
  versions: readonly Version[];
  isHidden: boolean;
  onSelect: (versionId: string) => void;
}

export default function VersionBar({
  versions,
  isHidden,
  onSelect,
}: VersionBarProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const { version, permissions } = useViewedVersion();
  const [isLogOpen, setIsLogOpen] = useState(false);

  return (
    <View style={isHidden && styles.hidden}>
      <View style={[commonStyles.wrappingRow, styles.bar]}>
        <VersionPicker
          versions={versions}
          selectedVersion={version}
          onSelect={({ id }) => onSelect(id)}
        />
        <Touchable
          aria-label={`${t('decisionLog.title')}: ${t(`common:status.${version.decision}`)}`}
          onPress={() => setIsLogOpen(true)}
          style={styles.decision}
        >
          <StatusChip status={version.decision} />
          <ChevronRight size={16} color={colors.textSecondary} />
        </Touchable>
      </View>
      <SupersededNotice onSelect={onSelect} />
      <BottomSheet
        isVisible={isLogOpen}
        title={t('decisionLog.title')}
        onClose={() => setIsLogOpen(false)}
      >
        <DecisionLog
          versionId={version.id}
          isSuperseded={!permissions.isLatestVersion}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  decision: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
