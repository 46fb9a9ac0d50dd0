import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COMPARE_MODES,
  type CompareAction,
  type CompareState,
} from '../../../core/compare/compareState';
import { describePageCountMismatch } from '../../../core/compare/descriptions';
import type { PairSide } from '../../../core/compare/versionPair';
import type { Version } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';
import { commonStyles } from '../commonStyles';
import SegmentedControl from '../SegmentedControl';
import VersionPicker from '../VersionPicker';

const MIN_GROUP_WIDTH = 280;

interface CompareControlsProps {
  versions: Version[];
  state: CompareState<Version>;
  dispatch: Dispatch<CompareAction<Version>>;
}

export default function CompareControls({
  versions,
  state,
  dispatch,
}: CompareControlsProps): ReactElement {
  const { t } = useTranslation('compare');
  const mismatchNotice = describePageCountMismatch(t, state.pair);

  function renderPicker(side: PairSide): ReactElement {
    return (
      <VersionPicker
        title={t(side)}
        versions={versions}
        selectedVersion={state.pair[side]}
        onSelect={version =>
          dispatch({ type: 'select-version', side, version })
        }
        style={commonStyles.fill}
      />
    );
  }

  return (
    <View style={[commonStyles.contentColumn, styles.controls]}>
      <View style={commonStyles.wrappingRow}>
        <View style={[commonStyles.row, styles.group]}>
          {renderPicker('versionA')}
          <ArrowRight size={16} color={colors.textSecondary} />
          {renderPicker('versionB')}
        </View>
        <View style={styles.group}>
          <SegmentedControl
            label={t('modes.label')}
            options={COMPARE_MODES.map(value => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={state.mode}
            onChange={mode => dispatch({ type: 'set-mode', mode })}
          />
        </View>
      </View>
      {mismatchNotice && (
        <View style={commonStyles.row}>
          <TriangleAlert size={16} color={colors.warning} />
          <AppText
            variant="caption"
            color="textOnRaised"
            maxFontSizeMultiplier={1.5}
            style={commonStyles.fill}
          >
            {mismatchNotice}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  group: { flexGrow: 1, flexBasis: MIN_GROUP_WIDTH },
});
