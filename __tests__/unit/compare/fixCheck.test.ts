import { buildFixCheck } from '../../../core/compare/fixCheck';
import type { PageComparison } from '../../../core/records/comparisons';
import type { MarkShape } from '../../../core/records/feedback';
import { buildComparison, indexByPage } from '../../support/comparisons';

const PAGE = { width: 1000, height: 1000 };
const CENTER_CHANGE = { x: 0.48, y: 0.48, w: 0.04, h: 0.04 };
const CORNER_CHANGE = { x: 0.9, y: 0.9, w: 0.05, h: 0.05 };
const CENTER_PIN: MarkShape = { kind: 'point', geometry: { x: 0.5, y: 0.5 } };

function checkMark(shape: MarkShape | null, ...comparisons: PageComparison[]) {
  const mark = shape && { ...shape, pageIndex: 0, color: '#ff453a' };
  const { requests, unrequestedChanges } = buildFixCheck({
    threads: [
      { id: 'thread', number: 1, mark, comments: [], isResolved: false },
    ],
    pagesA: [PAGE],
    pagesB: comparisons
      .filter(({ status }) => status !== 'removed')
      .map(() => PAGE),
    comparisons: indexByPage(...comparisons),
  });
  return {
    ...requests[0],
    unrequestedIds: unrequestedChanges.map(({ id }) => id),
  };
}

test.each<[string, MarkShape, string]>([
  [
    'a pin beside the change',
    { kind: 'point', geometry: { x: 0.46, y: 0.5 } },
    'changed',
  ],
  [
    'a distant pin',
    { kind: 'point', geometry: { x: 0.3, y: 0.5 } },
    'unchanged',
  ],
  [
    'a box around the change',
    { kind: 'box', geometry: { x: 0.3, y: 0.3, w: 0.4, h: 0.4 } },
    'changed',
  ],
  [
    'a box beside the change',
    { kind: 'box', geometry: { x: 0.3, y: 0.3, w: 0.16, h: 0.4 } },
    'unchanged',
  ],
  [
    'an arrow to the change',
    { kind: 'arrow', geometry: { x1: 0.1, y1: 0.1, x2: 0.47, y2: 0.47 } },
    'changed',
  ],
  [
    'an arrow across the change',
    { kind: 'arrow', geometry: { x1: 0.1, y1: 0.1, x2: 0.8, y2: 0.8 } },
    'unchanged',
  ],
  [
    'an underline',
    {
      kind: 'freehand',
      geometry: [
        { x: 0.4, y: 0.53 },
        { x: 0.6, y: 0.53 },
      ],
    },
    'changed',
  ],
])('checks the area of %s', (_name, shape, expectedOutcome) => {
  expect(checkMark(shape, buildComparison([CENTER_CHANGE])).outcome).toBe(
    expectedOutcome,
  );
});

test('a changed border does not change a marked area inside it', () => {
  const strips = [
    { x: 0, y: 0, w: 1, h: 0.01 },
    { x: 0, y: 0.99, w: 1, h: 0.01 },
  ];
  const comparison = buildComparison([], {
    status: 'changed',
    regions: [{ x: 0, y: 0, w: 1, h: 1, strips }],
  });
  expect(checkMark(CENTER_PIN, comparison).outcome).toBe('unchanged');
});

test('follows a mark to its new position on a shifted page', () => {
  const comparison = buildComparison([{ ...CENTER_CHANGE, x: 0.58 }], {
    boundsOfA: { x: 0.1, y: 0, w: 1, h: 1 },
  });
  const { outcome, crops } = checkMark(CENTER_PIN, comparison);
  expect(outcome).toBe('changed');
  expect(crops!.versionB!.rect.x - crops!.versionA!.rect.x).toBeCloseTo(0.1);
});

test('gives no outcome before the page is compared', () => {
  expect(checkMark(CENTER_PIN).outcome).toBe('pending');
});

test('a whole-file comment accounts for no change', () => {
  expect(checkMark(null, buildComparison([CENTER_CHANGE]))).toMatchObject({
    outcome: 'unmarked',
    unrequestedIds: ['0/0'],
  });
});

test('lists only the regions that no mark touches', () => {
  expect(
    checkMark(CENTER_PIN, buildComparison([CENTER_CHANGE, CORNER_CHANGE]))
      .unrequestedIds,
  ).toEqual(['0/1']);
});

test('lists an added page', () => {
  expect(
    checkMark(
      CENTER_PIN,
      buildComparison(),
      buildComparison([], { status: 'added' }),
    ).unrequestedIds,
  ).toEqual(['1']);
});

test('a mark on a removed page is changed and has no after crop', () => {
  expect(
    checkMark(CENTER_PIN, buildComparison([], { status: 'removed' })),
  ).toMatchObject({ outcome: 'changed', crops: { versionB: null } });
});
