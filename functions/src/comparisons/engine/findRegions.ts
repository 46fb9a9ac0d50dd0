import { MAX_REGIONS_PER_PAGE } from '../../../../core/compare/limits';
import type { Rect, Size } from '../../../../core/geometry/types';
import type { ChangeRegion } from '../../../../core/records/comparisons';
import type { Bounds } from './blockGrid';
import { findConnectedComponents } from './connectedComponents';

/** Changes in adjacent buckets form one region. A bucket is about 2.3 mm on A4. */
const BUCKETS_PER_LONG_EDGE = 128;
const BUCKET_GROWTH_FACTOR = 1.5;
const COORDINATE_PRECISION = 10_000;

interface Cluster {
  bounds: Bounds;
  strips: Bounds[];
}

function uniteBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

function createCluster(
  bucketIndexes: number[],
  buckets: Bounds[],
  columnCount: number,
): Cluster {
  const runs: Bounds[][] = [];
  for (const index of bucketIndexes) {
    if (index % columnCount === 0 || !buckets[index - 1]) {
      runs.push([]);
    }
    runs[runs.length - 1].push(buckets[index]);
  }
  const strips = runs.map(run => run.reduce(uniteBounds));
  return { bounds: strips.reduce(uniteBounds), strips };
}

function clusterCells(
  cellIndexes: number[],
  maskSize: Size,
  bucketSize: number,
): Cluster[] {
  const width = Math.ceil(maskSize.width / bucketSize);
  const height = Math.ceil(maskSize.height / bucketSize);
  const buckets = new Array<Bounds>(width * height);
  const occupiedIndexes: number[] = [];
  for (const cellIndex of cellIndexes) {
    const x = cellIndex % maskSize.width;
    const y = Math.floor(cellIndex / maskSize.width);
    const index =
      Math.floor(y / bucketSize) * width + Math.floor(x / bucketSize);
    const cell = { left: x, top: y, right: x + 1, bottom: y + 1 };
    if (!buckets[index]) {
      occupiedIndexes.push(index);
    }
    buckets[index] = uniteBounds(buckets[index] ?? cell, cell);
  }
  // Row-major seeds make the components come out in reading order.
  occupiedIndexes.sort((first, second) => first - second);
  return findConnectedComponents(occupiedIndexes, { width, height }).map(
    component => createCluster(component, buckets, width),
  );
}

function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

function normalizeBounds(
  { left, top, right, bottom }: Bounds,
  { width, height }: Size,
): Rect {
  return {
    x: roundCoordinate(left / width),
    y: roundCoordinate(top / height),
    w: roundCoordinate((right - left) / width),
    h: roundCoordinate((bottom - top) / height),
  };
}

/** Groups the set cells of a mask into normalized regions, in reading order. */
export function findRegions(
  cellIndexes: number[],
  maskSize: Size,
): ChangeRegion[] {
  const longEdge = Math.max(maskSize.width, maskSize.height);
  let bucketSize = Math.ceil(longEdge / BUCKETS_PER_LONG_EDGE);
  let clusters = clusterCells(cellIndexes, maskSize, bucketSize);
  while (clusters.length > MAX_REGIONS_PER_PAGE) {
    bucketSize = Math.ceil(bucketSize * BUCKET_GROWTH_FACTOR);
    clusters = clusterCells(cellIndexes, maskSize, bucketSize);
  }
  return clusters.map(({ bounds, strips }) => ({
    ...normalizeBounds(bounds, maskSize),
    strips: strips.map(strip => normalizeBounds(strip, maskSize)),
  }));
}
