import { Diff, Ellipsis, Minus, Move, Plus } from 'lucide-react';
import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createCompareState,
  reduceCompareState,
} from '../../../core/compare/compareState';
import { describePageStatus } from '../../../core/compare/descriptions';
import {
  DISPLAY_STATUS_COLORS,
  getDisplayStatus,
  type DisplayStatus,
} from '../../../core/compare/displayStatus';
import { buildPanes } from '../../../core/compare/panes';
import {
  mergePages,
  type VersionPair,
} from '../../../core/compare/versionPair';
import { QueryStatus } from '../components/QueryStatus';
import { Thumbnails } from '../stage/Thumbnails';
import { ChangeStepper } from './ChangeStepper';
import { CompareControls } from './CompareControls';
import { CompareStage } from './CompareStage';
import { useComparisons } from './useComparisons';
import { usePairPages } from './usePairPages';

const STATUS_ICONS = {
  pending: Ellipsis,
  changed: Diff,
  moved: Move,
  added: Plus,
  removed: Minus,
};

function PageStatusBadge({ status }: { status: DisplayStatus }): ReactNode {
  if (status === 'same') {
    return null;
  }
  const Icon = STATUS_ICONS[status];
  return (
    <span
      className="badge page-status"
      style={{ background: DISPLAY_STATUS_COLORS[status] }}
    >
      <Icon size={12} strokeWidth={3} />
    </span>
  );
}

export function VersionComparison({
  initialPair,
}: {
  initialPair: VersionPair;
}): ReactNode {
  const { t } = useTranslation('compare');
  const [state, dispatch] = useReducer(
    reduceCompareState,
    createCompareState(initialPair),
  );
  const { pageIndex } = state.position;
  const query = useComparisons(state.pair, pageIndex);
  const { pagesA, pagesB, unloadedQuery } = usePairPages(state.pair);
  const pages = mergePages(pagesA, pagesB);

  return (
    <>
      <CompareControls state={state} dispatch={dispatch} />
      {unloadedQuery ? (
        <QueryStatus query={unloadedQuery} />
      ) : (
        <CompareStage
          state={state}
          panes={buildPanes(state, pagesA, pagesB, query.data?.get(pageIndex))}
          onTurnPage={offset =>
            dispatch({ type: 'show-page', pageIndex: pageIndex + offset })
          }
        />
      )}
      {pages.length > 1 && (
        <Thumbnails
          pages={pages}
          currentIndex={pageIndex}
          onSelect={index => dispatch({ type: 'show-page', pageIndex: index })}
          describePage={({ index }) =>
            describePageStatus(t, query.data?.get(index))
          }
          renderBadge={({ index }) => (
            <PageStatusBadge
              status={getDisplayStatus(query.data?.get(index))}
            />
          )}
        />
      )}
      <ChangeStepper state={state} query={query} dispatch={dispatch} />
    </>
  );
}
