import type { Size } from '../../../../core/geometry/types';

/** Groups row-major cell indexes into 8-connected components. */
export function findConnectedComponents(
  cellIndexes: number[],
  { width, height }: Size,
): number[][] {
  const isPending = new Uint8Array(width * height);
  for (const cellIndex of cellIndexes) {
    isPending[cellIndex] = 1;
  }

  function collectComponent(seedIndex: number): number[] {
    const component = [seedIndex];
    isPending[seedIndex] = 0;
    // Breadth-first search: the loop also visits the cells that it appends.
    for (const cellIndex of component) {
      const x = cellIndex % width;
      const y = Math.floor(cellIndex / width);
      for (let row = Math.max(y - 1, 0); row < Math.min(y + 2, height); row++) {
        for (
          let column = Math.max(x - 1, 0);
          column < Math.min(x + 2, width);
          column++
        ) {
          if (isPending[row * width + column] === 1) {
            isPending[row * width + column] = 0;
            component.push(row * width + column);
          }
        }
      }
    }
    return component;
  }

  const components: number[][] = [];
  for (const cellIndex of cellIndexes) {
    if (isPending[cellIndex] === 1) {
      components.push(collectComponent(cellIndex));
    }
  }
  return components;
}
