import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createCompareState,
  reduceCompareState,
} from '../../../core/compare/compareState';
import { describePageStatus } from '../../../core/compare/descriptions';
import { getDisplayStatus } from '../../../core/compare/displayStatus';
import { buildPanes } from '../../../core/compare/panes';
import {
  mergePages,
  type VersionPair,
} from '../../../core/compare/versionPair';
import type { Version } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import { useComparisons } from '../../hooks/compare/useComparisons';
import { usePages } from '../../hooks/useProof';
import { commonStyles } from '../commonStyles';
import QueryFallback from '../QueryFallback';
import PageStrip from '../viewer/PageStrip';
import ChangeStepper from './ChangeStepper';
import CompareControls from './CompareControls';
import CompareStage from './CompareStage';
import PageStatusIcon from './PageStatusIcon';

const MIN_WIDE_LAYOUT_WIDTH = 560;

interface VersionComparisonProps {
  versions: Version[];
  initialPair: VersionPair<Version>;
}

export default function VersionComparison({
  versions,
  initialPair,
}: VersionComparisonProps): ReactElement {
  const { t } = useTranslation('compare');
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const [state, dispatch] = useReducer(
    reduceCompareState<Version>,
    createCompareState(initialPair),
  );
  const { pageIndex } = state.position;
  const query = useComparisons(state.pair, pageIndex);
  const pagesA = usePages(state.pair.versionA.id);
  const pagesB = usePages(state.pair.versionB.id);
  const stripPages = mergePages(pagesA.data ?? [], pagesB.data ?? []);

  function showPage(index: number): void {
    dispatch({ type: 'show-page', pageIndex: index });
  }

  return (
    <View style={commonStyles.fill}>
      <CompareControls versions={versions} state={state} dispatch={dispatch} />
      {pagesA.data && pagesB.data ? (
        <CompareStage
          state={state}
          panes={buildPanes(
            state,
            pagesA.data,
            pagesB.data,
            query.data?.get(pageIndex),
          )}
          isWide={isWide}
          onSwipe={pageOffset => showPage(pageIndex + pageOffset)}
        />
      ) : (
        <QueryFallback queries={[pagesA, pagesB]} />
      )}
      <View
        style={[
          styles.footer,
          isWide && commonStyles.row,
          { paddingBottom: insets.bottom },
        ]}
      >
        {stripPages.length > 1 && (
          <View style={[styles.strip, isWide && commonStyles.fill]}>
            <PageStrip
              pages={stripPages}
              pageIndex={pageIndex}
              onSelect={showPage}
              describePage={({ index }) =>
                describePageStatus(t, query.data?.get(index))
              }
              renderIndicator={({ index }) => (
                <PageStatusIcon
                  status={getDisplayStatus(query.data?.get(index))}
                />
              )}
            />
          </View>
        )}
        <View style={isWide && commonStyles.fill}>
          <ChangeStepper state={state} query={query} dispatch={dispatch} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.surface },
  strip: { paddingTop: spacing.sm },
});
