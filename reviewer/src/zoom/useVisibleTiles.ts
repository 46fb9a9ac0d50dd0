import { useEffect, useState } from 'react';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import {
  getTileId,
  getVisibleTiles,
} from '../../../core/geometry/visibleTiles';
import type { ReviewPage } from '../../../core/records/review';
import { useViewport } from './viewportContext';

const DEBOUNCE_MS = 120;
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

  useEffect(() => {
    const updateTiles = (): void => {
      const { frame, size } = viewport.state.getState();
      const visibleTiles = getVisibleTiles(page, frame, size, devicePixelRatio);
      setTiles(previousTiles => mergeTiles(previousTiles, visibleTiles));
    };
    let timeoutId = setTimeout(updateTiles, DEBOUNCE_MS);
    const unsubscribe = viewport.state.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateTiles, DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [viewport, page]);

  return tiles;
}
