import { getBlockBounds, type BlockGrid } from './blockGrid';
import { pixelReaders } from './pixelReaders';

const { getLuma } = pixelReaders;

/** A hairline that jumps by one pixel scores 0.5; added or recolored ink scores near 0. */
const MIN_EXPLAINED_FRACTION = 0.4;

/**
 * True when a tiny translation explains the blocks' differences, as when an
 * export rounds coordinates. This is a Lucas–Kanade least-squares fit.
 */
export function isSubpixelMove(
  grid: BlockGrid,
  blockIndexes: number[],
): boolean {
  const { wordsA, wordsB, width, height } = grid;
  const getLumaSum = (index: number): number =>
    getLuma(wordsA[index]) + getLuma(wordsB[index]);
  // Sums of products of the gradients (x, y) and the difference (d). The 1s keep the system solvable.
  const sums = { xx: 1, xy: 0, yy: 1, xd: 0, yd: 0, dd: 0 };
  for (const blockIndex of blockIndexes) {
    const { left, top, right, bottom } = getBlockBounds(grid, blockIndex);
    for (let y = Math.max(top, 1); y < Math.min(bottom, height - 1); y++) {
      for (let x = Math.max(left, 1); x < Math.min(right, width - 1); x++) {
        const index = y * width + x;
        const gradientX = getLumaSum(index + 1) - getLumaSum(index - 1);
        const gradientY = getLumaSum(index + width) - getLumaSum(index - width);
        const difference = getLuma(wordsB[index]) - getLuma(wordsA[index]);
        sums.xx += gradientX * gradientX;
        sums.xy += gradientX * gradientY;
        sums.yy += gradientY * gradientY;
        sums.xd += gradientX * difference;
        sums.yd += gradientY * difference;
        sums.dd += difference * difference;
      }
    }
  }
  const { xx, xy, yy, xd, yd, dd } = sums;
  const explained =
    (yy * xd * xd - 2 * xy * xd * yd + xx * yd * yd) / (xx * yy - xy * xy);
  return explained > MIN_EXPLAINED_FRACTION * dd;
}
