import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDateTime } from '../../core/i18n/format';
import type { Version } from '../../core/records/proofs';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../core/theme';
import { getVersionStatus } from '../utils/versionStatus';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import { commonStyles, ICON_SIZE } from './commonStyles';
import RadioRow from './RadioRow';
import StatusChip from './StatusChip';
import Touchable from './Touchable';

interface VersionPickerProps {
  versions: readonly Version[];
  selectedVersion: Version;
  onSelect: (version: Version) => void;
  /** Titles the sheet and names the button for screen readers. */
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export default function VersionPicker({
  versions,
  selectedVersion,
  onSelect,
  title,
  style,
}: VersionPickerProps): ReactElement {
  const { t, i18n } = useTranslation(['common', 'app']);
  const [isOpen, setIsOpen] = useState(false);
  const sheetTitle = title ?? t('app:versionPicker.title');
  const selectedLabel = t('version', { number: selectedVersion.number });
  const newestFirst = [...versions].sort((a, b) => b.number - a.number);

  return (
    <>
      <Touchable
        aria-label={`${sheetTitle}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={[commonStyles.row, styles.button, style]}
      >
        <AppText variant="bodyStrong" style={commonStyles.shrink}>
          {selectedLabel}
        </AppText>
        <ChevronDown size={ICON_SIZE} color={colors.textOnRaised} />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {newestFirst.map(version => (
            <RadioRow
              key={version.id}
              title={t('version', { number: version.number })}
              subtitle={formatDateTime(version.createdAt, i18n.language)}
              isSelected={version.id === selectedVersion.id}
              onPress={() => {
                setIsOpen(false);
                onSelect(version);
              }}
            >
              <StatusChip status={getVersionStatus(version)} />
            </RadioRow>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
