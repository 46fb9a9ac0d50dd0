import type { Size } from '../../../../core/geometry/types';

const UNLABELED = -1;

function labelComponent(
  labels: Int32Array,
  { width, height }: Size,
  seedIndex: number,
  label: number,
): void {
  const stack = [seedIndex];
  labels[seedIndex] = label;
  while (stack.length > 0) {
    const cellIndex = stack.pop()!;
    const x = cellIndex % width;
    const y = (cellIndex - x) / width;
    const right = Math.min(x + 2, width);
    const bottom = Math.min(y + 2, height);
    for (let row = Math.max(y - 1, 0); row < bottom; row++) {
      for (let column = Math.max(x - 1, 0); column < right; column++) {
        const neighborIndex = row * width + column;
        if (labels[neighborIndex] === UNLABELED) {
          labels[neighborIndex] = label;
          stack.push(neighborIndex);
        }
      }
    }
  }
}

/** Groups row-major cell indexes into 8-connected components, preserving their order. */
export function findConnectedComponents(
  cellIndexes: number[],
  size: Size,
): number[][] {
  // 0 is an empty cell; a positive label is a component's 1-based number.
  const labels = new Int32Array(size.width * size.height);
  for (const cellIndex of cellIndexes) {
    labels[cellIndex] = UNLABELED;
  }
  const components: number[][] = [];
  for (const cellIndex of cellIndexes) {
    if (labels[cellIndex] === UNLABELED) {
      components.push([]);
      labelComponent(labels, size, cellIndex, components.length);
    }
    components[labels[cellIndex] - 1].push(cellIndex);
  }
  return components;
}
