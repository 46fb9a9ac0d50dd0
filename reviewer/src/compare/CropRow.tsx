import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CROP_ASPECT_RATIO,
  getCropFrame,
  type Crop,
  type CropPair,
} from '../../../core/compare/crops';
import { normalizeRect, toPercentBox } from '../../../core/compare/rects';
import type { PairSide } from '../../../core/compare/versionPair';
import { FULL_PAGE_RECT } from '../../../core/geometry/coordinates';
import type { Size } from '../../../core/geometry/types';
import {
  getTileId,
  getVisibleTiles,
} from '../../../core/geometry/visibleTiles';
import type { ReviewPage } from '../../../core/records/review';
import { useImageUrl } from '../api/useImageUrl';
import { MarkStroke } from '../marks/MarkStroke';
import { getPinStyle } from '../marks/pinStyle';
import { ImageLayer } from '../zoom/ImageLayer';
import { Tile } from '../zoom/TileLayer';
import { useImageLoad } from '../zoom/useImageLoad';
import { RegionOutline } from './RegionOutline';
import { useSizeWhenVisible } from './useSizeWhenVisible';

interface CroppedPageProps {
  crop: Crop<ReviewPage>;
  viewport: Size;
}

/** Does not use PageFrame, because seeing a crop must not count as opening the page. */
function CroppedPage({ crop, viewport }: CroppedPageProps): ReactNode {
  const { page, rect, thread, outlines } = crop;
  const image = useImageLoad(useImageUrl(page.imageKey));
  const tiles = getVisibleTiles(
    page,
    getCropFrame(rect, viewport),
    viewport,
    devicePixelRatio,
  );
  return (
    <div
      className="cropped-page"
      style={toPercentBox(normalizeRect(FULL_PAGE_RECT, rect))}
    >
      <ImageLayer image={image} hasTransparency={page.hasTransparency} />
      <div className="tile-layer">
        {tiles.map(tile => (
          <Tile key={getTileId(tile)} page={page} tile={tile} />
        ))}
      </div>
      {thread && (
        <svg aria-hidden className="mark-strokes">
          <MarkStroke mark={thread.mark} page={page} />
        </svg>
      )}
      {thread?.mark.kind === 'point' && (
        <span className="pin page-pin" style={getPinStyle(thread.mark)}>
          {thread.number}
        </span>
      )}
      {outlines.map(outline => (
        <RegionOutline key={`${outline.x}/${outline.y}`} rect={outline} />
      ))}
    </div>
  );
}

interface CropFigureProps {
  side: PairSide;
  crop: Crop<ReviewPage> | null;
}

function CropFigure({ side, crop }: CropFigureProps): ReactNode {
  const { t } = useTranslation('compare');
  const [observeElement, viewport] = useSizeWhenVisible();
  return (
    <figure className="caption">
      <div
        ref={observeElement}
        className="crop"
        style={{ aspectRatio: CROP_ASPECT_RATIO }}
      >
        {crop
          ? viewport && <CroppedPage crop={crop} viewport={viewport} />
          : t('fixCheck.noPage')}
      </div>
      <figcaption>{t(side)}</figcaption>
    </figure>
  );
}

export function CropRow({ crops }: { crops: CropPair<ReviewPage> }): ReactNode {
  return (
    <div className="crop-row">
      <CropFigure side="versionA" crop={crops.versionA} />
      <CropFigure side="versionB" crop={crops.versionB} />
    </div>
  );
}
