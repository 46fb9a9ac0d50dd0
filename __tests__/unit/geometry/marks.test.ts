import fc from 'fast-check';
import { MARK_KINDS } from '../../../core/drafts/draft';
import { getPageFrame } from '../../../core/geometry/camera';
import { toPagePoint } from '../../../core/geometry/coordinates';
import {
  getArrowheadPath,
  getStrokePath,
} from '../../../core/geometry/markPaths';
import {
  buildMarkShape,
  getMarkBounds,
  getPinAnchor,
} from '../../../core/geometry/markShapes';
import { MAX_FREEHAND_POINTS } from '../../../core/limits';
import { markSchema } from '../../../core/operations/marks';
import { markColors } from '../../../core/theme';
import { createPointArbitrary, viewArbitrary } from './arbitraries';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const FRAME = { x: 10, y: 20, w: 400, h: 200 };
const ARROW = {
  kind: 'arrow',
  geometry: { x1: 0.75, y1: 0.25, x2: 0.25, y2: 0.5 },
} as const;
const frameArbitrary = viewArbitrary.map(({ camera, layout }) =>
  getPageFrame(camera, layout),
);

function parsePathPoints(path: string) {
  return [...path.matchAll(/[ML](\S+?) ([-\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

describe('buildMarkShape', () => {
  it('builds only marks that the server accepts, even from drags that leave the page', () => {
    const gesture = fc.array(createPointArbitrary(-0.5, 1.5), {
      minLength: 1,
      maxLength: 50,
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...MARK_KINDS),
        gesture,
        frameArbitrary,
        (kind, points, frame) => {
          const shape = buildMarkShape(kind, points, frame);
          fc.pre(shape !== null);
          const mark = { ...shape, pageIndex: 0, color: markColors.red };
          expect(markSchema.safeParse(mark).error).toBeUndefined();
        },
      ),
    );
  });

  it('builds a box from a drag up and to the left', () => {
    expect(
      buildMarkShape(
        'box',
        [
          { x: 0.75, y: 1 },
          { x: 0.25, y: 0.25 },
        ],
        FRAME,
      ),
    ).toEqual({
      kind: 'box',
      geometry: { x: 0.25, y: 0.25, w: 0.5, h: 0.75 },
    });
  });

  it('points an arrow at the end of the drag', () => {
    expect(
      buildMarkShape(
        'arrow',
        [
          { x: 0.75, y: 0.25 },
          { x: 0.9, y: 0.9 },
          { x: 0.25, y: 0.5 },
        ],
        FRAME,
      ),
    ).toEqual(ARROW);
  });

  it.each(['box', 'arrow', 'freehand'] as const)(
    'ignores a tap with the %s tool',
    kind => {
      expect(
        buildMarkShape(
          kind,
          [
            { x: 0.5, y: 0.5 },
            { x: 0.505, y: 0.5 },
          ],
          FRAME,
        ),
      ).toBeNull();
    },
  );

  it.each(MARK_KINDS)('ignores a %s gesture outside the page', kind => {
    expect(
      buildMarkShape(
        kind,
        [
          { x: -0.2, y: 0.1 },
          { x: -0.1, y: 0.9 },
        ],
        FRAME,
      ),
    ).toBeNull();
  });

  it('drops collinear freehand points and keeps corners', () => {
    const points = [
      { x: 0.1, y: 0.1 },
      { x: 0.3, y: 0.1 },
      { x: 0.5, y: 0.1 },
      { x: 0.5, y: 0.9 },
    ];
    expect(buildMarkShape('freehand', points, FRAME)?.geometry).toEqual([
      points[0],
      points[2],
      points[3],
    ]);
  });

  it('simplifies a long stroke to the point limit without truncating it', () => {
    const points = Array.from({ length: 10_001 }, (_, index) => ({
      x: index / 10_000,
      y: 0.5 + 0.4 * Math.sin(index / 5),
    }));
    const shape = buildMarkShape('freehand', points, {
      x: 0,
      y: 0,
      w: 20_000,
      h: 20_000,
    })!;
    expect(Object.keys(shape.geometry).length).toBeLessThanOrEqual(
      MAX_FREEHAND_POINTS,
    );
    expect(getMarkBounds(shape)).toMatchObject({ x: 0, w: 1 });
  });
});

describe('mark paths', () => {
  it('closes a box around its corners', () => {
    const box = {
      kind: 'box',
      geometry: { x: 0.25, y: 0.5, w: 0.5, h: 0.25 },
    } as const;
    expect(getStrokePath(box, FRAME)).toBe(
      'M110.00 120.00L310.00 120.00L310.00 170.00L110.00 170.00Z',
    );
  });

  it("anchors an arrow's pin at its tail", () => {
    expect(getPinAnchor(ARROW)).toEqual({ x: 0.75, y: 0.25 });
  });

  it('keeps an arrow on its page point at every zoom and screen size', () => {
    fc.assert(
      fc.property(frameArbitrary, frame => {
        const tip = toPagePoint(
          parsePathPoints(getStrokePath(ARROW, frame))[1],
          frame,
        );
        expect(Math.abs(tip.x - ARROW.geometry.x2) * frame.w).toBeLessThan(
          0.01,
        );
        expect(Math.abs(tip.y - ARROW.geometry.y2) * frame.h).toBeLessThan(
          0.01,
        );
      }),
    );
  });

  it("keeps an arrowhead's size at every zoom", () => {
    fc.assert(
      fc.property(frameArbitrary, frame => {
        const [corner, tip] = parsePathPoints(getArrowheadPath(ARROW, frame));
        expect(Math.hypot(corner.x - tip.x, corner.y - tip.y)).toBeCloseTo(
          14,
          1,
        );
      }),
    );
  });
});
