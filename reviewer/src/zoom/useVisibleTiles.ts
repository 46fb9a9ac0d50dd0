import { useLayoutEffect, useState } from 'react';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import {
  getTileId,
  getVisibleTiles,
} from '../../../core/geometry/visibleTiles';
import type { ReviewPage } from '../../../core/records/review';
import type { ViewportState } from './Viewport';
import { useViewport } from './viewportContext';

const MAX_RETAINED_TILES = 12;

/** Keeps some earlier tiles underneath, so the page stays sharp while new ones load. */
function mergeTiles(
  previousTiles: TileAddress[],
  visibleTiles: TileAddress[],
): TileAddress[] {
  const level = visibleTiles.at(0)?.level ?? 0;
  const visibleIds = new Set(visibleTiles.map(getTileId));
  const retainedTiles = previousTiles.filter(
    tile => tile.level <= level && !visibleIds.has(getTileId(tile)),
  );
  return [...retainedTiles.slice(-MAX_RETAINED_TILES), ...visibleTiles];
}

/** Updates once the camera has stopped moving. Lowest level first. */
export function useVisibleTiles(page: ReviewPage): TileAddress[] {
  const viewport = useViewport();
  const [tiles, setTiles] = useState<TileAddress[]>([]);

  useLayoutEffect(() => {
    const updateTiles = ({ frame, size, isMoving }: ViewportState): void => {
      if (!isMoving) {
        const visibleTiles = getVisibleTiles(
          page,
          frame,
          size,
          devicePixelRatio,
        );
        setTiles(previousTiles => mergeTiles(previousTiles, visibleTiles));
      }
    };
    // A viewport publishes its first state when its ResizeObserver starts.
    return viewport.state.subscribe(updateTiles);
  }, [viewport, page]);

  return tiles;
}
