import {
  createPagePosition,
  findAdjacentChange,
} from '../../../core/compare/changeNavigation';
import {
  createCompareState,
  reduceCompareState,
} from '../../../core/compare/compareState';
import { findDefaultPair } from '../../../core/compare/versionPair';
import { buildComparison, indexByPage } from '../../support/comparisons';

const RECT = { x: 0.1, y: 0.1, w: 0.1, h: 0.1 };
const VERSIONS = [1, 2, 5].map((pageCount, index) => ({
  id: `v${index + 1}`,
  number: index + 1,
  pageCount,
}));
const [FIRST, SECOND, THIRD] = VERSIONS;

test.each([
  [1, ['0/0', '0/1', '2/null', '0/0']],
  [-1, ['2/null', '0/1', '0/0', '2/null']],
] as const)(
  'stepping by %i skips unchanged pages and wraps around',
  (direction, expectedSteps) => {
    const comparisons = indexByPage(
      buildComparison([RECT, RECT]),
      buildComparison(),
      buildComparison([], { status: 'added' }),
    );
    let position = createPagePosition(0);
    const steps = expectedSteps.map(() => {
      position = findAdjacentChange(comparisons, position, direction)!;
      return `${position.pageIndex}/${position.regionIndex}`;
    });
    expect(steps).toEqual(expectedSteps);
  },
);

test('pairs the first version with the second', () => {
  expect(findDefaultPair(VERSIONS, FIRST)).toEqual({
    versionA: FIRST,
    versionB: SECOND,
  });
});

test("choosing the other side's version swaps the pair", () => {
  const state = createCompareState({ versionA: FIRST, versionB: SECOND });
  const { pair } = reduceCompareState(state, {
    type: 'select-version',
    side: 'versionA',
    version: SECOND,
  });
  expect(pair).toEqual({ versionA: SECOND, versionB: FIRST });
});

test('choosing a shorter version moves to the last page of the pair', () => {
  const state = {
    ...createCompareState({ versionA: FIRST, versionB: THIRD }),
    position: createPagePosition(4),
  };
  const { position } = reduceCompareState(state, {
    type: 'select-version',
    side: 'versionB',
    version: SECOND,
  });
  expect(position.pageIndex).toBe(1);
});
