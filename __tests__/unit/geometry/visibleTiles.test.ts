import fc from 'fast-check';
import { FIT_CAMERA, getPageFrame } from '../../../core/geometry/camera';
import {
  isOnPage,
  snapRectToPixels,
  toPagePoint,
  toScreenRect,
} from '../../../core/geometry/coordinates';
import { getPagesToPreload } from '../../../core/geometry/preloading';
import { getLevelSize, isTileOnPage } from '../../../core/geometry/tileGrid';
import {
  getTilesRect,
  getVisibleTiles,
} from '../../../core/geometry/visibleTiles';
import {
  createPointArbitrary,
  PHONE_LAYOUT,
  viewArbitrary,
} from './arbitraries';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const EPSILON = 1e-9;

const tiledViewArbitrary = fc
  .tuple(viewArbitrary, fc.constantFrom(1, 2, 2.625, 3))
  .map(([{ camera, layout }, pixelRatio]) => {
    const frame = getPageFrame(camera, layout);
    const tiles = getVisibleTiles(
      layout.page,
      frame,
      layout.viewport,
      pixelRatio,
    );
    return { ...layout, frame, pixelRatio, tiles };
  });

describe('getVisibleTiles', () => {
  it('loads no tile for a fitted page on a phone', () => {
    const frame = getPageFrame(FIT_CAMERA, PHONE_LAYOUT);
    expect(
      getVisibleTiles(PHONE_LAYOUT.page, frame, PHONE_LAYOUT.viewport, 3),
    ).toEqual([]);
  });

  it('returns only tiles that the server has', () => {
    fc.assert(
      fc.property(tiledViewArbitrary, ({ page, tiles }) => {
        expect(
          tiles.filter(tile => tile.level < 1 || !isTileOnPage(page, tile)),
        ).toEqual([]);
      }),
    );
  });

  it('covers every visible point of the page', () => {
    fc.assert(
      fc.property(
        tiledViewArbitrary,
        createPointArbitrary(0, 1),
        ({ page, viewport, frame, tiles }, fraction) => {
          const point = toPagePoint(
            { x: fraction.x * viewport.width, y: fraction.y * viewport.height },
            frame,
          );
          fc.pre(tiles.length > 0 && isOnPage(point));
          const { x, y, w, h } = getTilesRect(page, tiles);
          expect(
            Math.min(
              point.x - x,
              point.y - y,
              x + w - point.x,
              y + h - point.y,
            ),
          ).toBeGreaterThan(-EPSILON);
        },
      ),
    );
  });

  it('selects a level that is upscaled by at most 15%, up to the detail size', () => {
    fc.assert(
      fc.property(tiledViewArbitrary, ({ page, frame, pixelRatio, tiles }) => {
        const { width } = getLevelSize(page, tiles.at(0)?.level ?? 0);
        const requiredWidth = Math.min(
          page.detailWidth,
          (frame.w * pixelRatio) / 1.15,
        );
        expect(width).toBeGreaterThan(requiredWidth - 1);
      }),
    );
  });
});

it('joins adjacent tiles on a whole device pixel', () => {
  fc.assert(
    fc.property(tiledViewArbitrary, ({ page, frame, pixelRatio, tiles }) => {
      fc.pre(tiles.length > 1 && tiles[0].row === tiles[1].row);
      const [left, right] = tiles.map(tile =>
        snapRectToPixels(
          toScreenRect(getTilesRect(page, [tile]), frame),
          pixelRatio,
        ),
      );
      expect((left.x + left.w) * pixelRatio).toBeCloseTo(
        Math.round(right.x * pixelRatio),
        6,
      );
    }),
  );
});

describe('getPagesToPreload', () => {
  it.each([
    [0, ['b', 'c']],
    [1, ['c', 'a', 'd']],
    [3, ['c']],
  ])(
    'returns the neighbors of page index %i, next page first',
    (pageIndex, expected) => {
      expect(getPagesToPreload(['a', 'b', 'c', 'd'], pageIndex)).toEqual(
        expected,
      );
    },
  );
});
