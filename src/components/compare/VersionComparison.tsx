import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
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
const SIDE_PANEL_WIDTH = 320;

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
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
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

  const controls = (
    <CompareControls versions={versions} state={state} dispatch={dispatch} />
  );

  return (
    <View style={[commonStyles.fill, isLandscape && styles.landscape]}>
      {!isLandscape && controls}
      {pagesA.data && pagesB.data ? (
        <CompareStage
          state={state}
          panes={buildPanes(
            state,
            pagesA.data,
            pagesB.data,
            query.data?.get(pageIndex),
          )}
          isWide={width >= MIN_WIDE_LAYOUT_WIDTH}
          onSwipe={pageOffset => showPage(pageIndex + pageOffset)}
        />
      ) : (
        <QueryFallback queries={[pagesA, pagesB]} />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, isLandscape && styles.sidePanel]}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {isLandscape && controls}
        {stripPages.length > 1 && (
          <View style={styles.strip}>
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
        <ChangeStepper state={state} query={query} dispatch={dispatch} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  panel: { flexGrow: 0, backgroundColor: colors.surface },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  strip: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
