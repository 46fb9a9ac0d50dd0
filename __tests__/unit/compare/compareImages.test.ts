import { range } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { MAX_REGIONS_PER_PAGE } from '../../../core/compare/limits';
import { doRectsIntersect, normalizeRect } from '../../../core/compare/rects';
import type { Rect } from '../../../core/geometry/types';
import { createRandom } from '../../../dev/fixtures/random';
import { compareImages } from '../../../functions/src/comparisons/engine/compareImages';
import { expectRegionsToMatch } from './expectRegions';

const PAGE = { x: 0, y: 0, w: 600, h: 800 };
const NO_SHIFT = { x: 0, y: 0 };
const CELL_COUNT = 35;
const COLUMN_COUNT = 5;

/** Each edit is drawn over a cell, at a rectangle relative to the cell's origin. */
const EDITS = {
  dot: { rect: { x: 70, y: 8, w: 4, h: 4 }, style: 'fill="black"' },
  erasure: { rect: { x: 0, y: 48, w: 30, h: 28 }, style: 'fill="white"' },
  colorDrift: {
    rect: { x: 0, y: 0, w: 56, h: 44 },
    style: 'fill="white" opacity="0.12"',
  },
};

function getCellOrigin(cellIndex: number) {
  return {
    x: 50 + (cellIndex % COLUMN_COUNT) * 104,
    y: 40 + Math.floor(cellIndex / COLUMN_COUNT) * 104,
  };
}

function drawRect({ x, y, w, h }: Rect, style = 'fill="black"') {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" ${style}/>`;
}

/** A grid of cells, each with a color swatch over a line of glyph-like strokes. */
function drawArtwork(seed: number, cellIndexes = range(CELL_COUNT)) {
  return cellIndexes
    .map(cellIndex => {
      const getRandom = createRandom(seed * CELL_COUNT + cellIndex);
      const { x, y } = getCellOrigin(cellIndex);
      const levels = range(3).map(() => Math.round(getRandom() * 160));
      const points = range(12).map(
        index =>
          `${x + 2 + index * 6 + getRandom() * 4},${y + 52 + getRandom() * 20}`,
      );
      return (
        drawRect({ x, y, w: 56, h: 44 }, `fill="rgb(${levels})"`) +
        `<polyline points="${points.join(' ')}" fill="none" stroke="black" stroke-width="2" stroke-linejoin="round"/>`
      );
    })
    .join('');
}

async function rasterizePage(
  shapes: string,
  shift = NO_SHIFT,
  jpegQuality: number | null = null,
) {
  const { w: width, h: height } = PAGE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="translate(${shift.x} ${shift.y})">${shapes}</g></svg>`;
  const lossless = sharp(Buffer.from(svg)).flatten({ background: 'white' });
  const image = jpegQuality
    ? sharp(await lossless.jpeg({ quality: jpegQuality }).toBuffer())
    : lossless;
  return { width, height, pixels: await image.ensureAlpha().raw().toBuffer() };
}

const editArbitrary = fc
  .record({
    cellIndex: fc.nat(CELL_COUNT - 1),
    edit: fc.constantFrom(...Object.values(EDITS)),
  })
  .map(({ cellIndex, edit }) => {
    const origin = getCellOrigin(cellIndex);
    return {
      ...edit,
      cellIndex,
      rect: {
        ...edit.rect,
        x: origin.x + edit.rect.x,
        y: origin.y + edit.rect.y,
      },
    };
  });
const distanceArbitrary = fc
  .integer({ min: -200, max: 200 })
  .map(tenths => tenths / 10);

test('finds exactly the planted edits, whatever the shift and compression', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(1000),
      fc.uniqueArray(editArbitrary, {
        selector: edit => edit.cellIndex,
        maxLength: 5,
      }),
      fc.oneof(
        fc.constant(NO_SHIFT),
        fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
      ),
      fc.option(fc.integer({ min: 70, max: 95 }), { freq: 2 }),
      async (seed, edits, shift, jpegQuality) => {
        const artwork = drawArtwork(seed);
        const editedArtwork =
          artwork +
          edits.map(({ rect, style }) => drawRect(rect, style)).join('');
        const { regions } = compareImages(
          await rasterizePage(artwork),
          await rasterizePage(editedArtwork, shift, jpegQuality),
        );
        const shiftedPage = { ...PAGE, x: -shift.x, y: -shift.y };
        expectRegionsToMatch(
          regions,
          edits.map(({ rect }) => normalizeRect(rect, shiftedPage)),
        );
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test.each([
  ['top left', { x: 0, y: 0, w: 2, h: 2 }],
  ['bottom right', { x: 598, y: 798, w: 2, h: 2 }],
])(
  'finds a speck in the %s corner of a shifted page',
  async (_corner, speck) => {
    const artwork = drawArtwork(1);
    const shiftedArtwork = `<g transform="translate(9 6)">${artwork}</g>`;
    const { regions } = compareImages(
      await rasterizePage(artwork),
      await rasterizePage(shiftedArtwork + drawRect(speck)),
    );
    expectRegionsToMatch(regions, [normalizeRect(speck, PAGE)]);
  },
);

test('marks the edge where a shift pushed artwork off the page', async () => {
  const artwork = drawArtwork(1) + drawRect({ x: 590, y: 400, w: 5, h: 8 });
  const { regions } = compareImages(
    await rasterizePage(artwork),
    await rasterizePage(artwork, { x: 15, y: 0 }),
  );
  expectRegionsToMatch(regions, [{ x: 0.99, y: 0.5, w: 0.01, h: 0.01 }]);
});

test('does not report a page shift when the header stayed in position', async () => {
  const header = drawArtwork(1, range(COLUMN_COUNT));
  const body = drawArtwork(1, range(COLUMN_COUNT, CELL_COUNT));
  const { offset, regions } = compareImages(
    await rasterizePage(header + body),
    await rasterizePage(`${header}<g transform="translate(0 12)">${body}</g>`),
  );
  expect(offset).toEqual(NO_SHIFT);
  expect(regions[0].y).toBeCloseTo(getCellOrigin(COLUMN_COUNT).y / PAGE.h);
});

test('merges regions above the limit without dropping a change', async () => {
  const specks = range(120).map(index => ({
    x: 20 + (index % 10) * 56,
    y: 20 + Math.floor(index / 10) * 64,
    w: 4,
    h: 4,
  }));
  const { regions } = compareImages(
    await rasterizePage(''),
    await rasterizePage(specks.map(speck => drawRect(speck)).join('')),
  );
  const uncoveredSpecks = specks.filter(
    speck =>
      !regions.some(region =>
        doRectsIntersect(region, normalizeRect(speck, PAGE)),
      ),
  );
  expect(regions.length).toBeLessThanOrEqual(MAX_REGIONS_PER_PAGE);
  expect(uncoveredSpecks).toEqual([]);
});
