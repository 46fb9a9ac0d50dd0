import type { CSSProperties, ReactNode } from 'react';
import {
  getLevelSize,
  getTileBounds,
  type TileAddress,
} from '../../../core/geometry/tileGrid';
import { getTileId } from '../../../core/geometry/visibleTiles';
import type { ReviewPage } from '../../../core/records/review';
import { useTileUrl } from '../api/useTileUrl';
import { ImageLayer } from './ImageLayer';
import { useImageLoad } from './useImageLoad';
import { useVisibleTiles } from './useVisibleTiles';

interface TileProps {
  page: ReviewPage;
  tile: TileAddress;
}

function getTileStyle(page: ReviewPage, tile: TileAddress): CSSProperties {
  const { width, height } = getLevelSize(page, tile.level);
  const { x, y, w, h } = getTileBounds(page, tile);
  const leftPercent = (100 * x) / width;
  const topPercent = (100 * y) / height;
  return {
    left: `${leftPercent}%`,
    top: `${topPercent}%`,
    width: `${(100 * w) / width}%`,
    height: `${(100 * h) / height}%`,
    // Aligns the tile's checkerboard with the page's.
    backgroundPosition: `${-leftPercent}cqw ${-topPercent}cqh`,
  };
}

export function Tile({ page, tile }: TileProps): ReactNode {
  const image = useImageLoad(useTileUrl(page, tile));
  return (
    <ImageLayer
      image={image}
      hasTransparency={page.hasTransparency}
      style={getTileStyle(page, tile)}
    />
  );
}

export function TileLayer({ page }: { page: ReviewPage }): ReactNode {
  const tiles = useVisibleTiles(page);
  return (
    <div className="tile-layer">
      {tiles.map(tile => (
        <Tile key={getTileId(tile)} page={page} tile={tile} />
      ))}
    </div>
  );
}
