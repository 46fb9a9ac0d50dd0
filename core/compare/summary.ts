import type { TFunction } from 'i18next';
import type { PageComparison } from '../records/comparisons';
import { findAdjacentChange, type ComparePosition } from './changeNavigation';
import type { CompareState } from './compareState';
import { NO_COMPARISONS, type ComparisonQueryState } from './comparisonQuery';
import { describeLayoutChange, describeRegion } from './descriptions';
import { getDisplayStatus } from './displayStatus';

export interface ChangeSummary {
  title: string;
  details: string[];
  previousChange: ComparePosition | null;
  nextChange: ComparePosition | null;
}

function getSummaryTitle(
  t: TFunction<'compare'>,
  comparison: PageComparison | undefined,
  isComparing: boolean,
): string {
  const status = getDisplayStatus(comparison);
  if (comparison?.status === 'changed') {
    return t('summary.changeCount', { count: comparison.regions.length });
  }
  if (status === 'pending' && isComparing) {
    return t('summary.comparing');
  }
  return status === 'same' ? t('summary.same') : t(`status.${status}`);
}

function getSummaryDetails(
  t: TFunction<'compare'>,
  locale: string,
  { pair, mode, position }: CompareState,
  comparison: PageComparison | undefined,
): string[] {
  if (!comparison) {
    return [];
  }
  if (comparison.status === 'added' || comparison.status === 'removed') {
    const { number } =
      comparison.status === 'added' ? pair.versionA : pair.versionB;
    return [t('missingPage', { number })];
  }
  const layoutSentences = describeLayoutChange(t, locale, comparison);
  if (position.regionIndex !== null) {
    return [
      describeRegion(t, comparison, position.regionIndex),
      ...layoutSentences,
    ];
  }
  return mode === 'highlight' && layoutSentences.length === 0
    ? [t('holdHint', { number: pair.versionA.number })]
    : layoutSentences;
}

/** Describes the visible page's result, and finds the changes before and after the current one. */
export function summarizeChanges(
  t: TFunction<'compare'>,
  locale: string,
  state: CompareState,
  {
    data: comparisons = NO_COMPARISONS,
    fetchStatus,
  }: Pick<ComparisonQueryState, 'data' | 'fetchStatus'>,
): ChangeSummary {
  const comparison = comparisons.get(state.position.pageIndex);
  return {
    title: getSummaryTitle(t, comparison, fetchStatus === 'fetching'),
    details: getSummaryDetails(t, locale, state, comparison),
    previousChange: findAdjacentChange(comparisons, state.position, -1),
    nextChange: findAdjacentChange(comparisons, state.position, 1),
  };
}
