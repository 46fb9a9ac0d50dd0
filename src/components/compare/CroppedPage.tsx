import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { getCropFrame, type Crop } from '../../../core/compare/crops';
import type { Size } from '../../../core/geometry/types';
import type { Page } from '../../../core/records/proofs';
import BaseImage from '../viewer/page/BaseImage';
import DetailTiles from '../viewer/page/DetailTiles';
import MarkStrokes from '../viewer/page/MarkStrokes';
import { PageContext } from '../viewer/page/PageContext';
import PageOverlay from '../viewer/page/PageOverlay';
import Pin from '../viewer/page/Pin';
import RegionOutline from './RegionOutline';

interface CroppedPageProps {
  crop: Crop<Page>;
  viewport: Size;
}

/** The viewer's page layers at a fixed zoom, so a crop shares their cached images and tiles. */
export default function CroppedPage({
  crop,
  viewport,
}: CroppedPageProps): ReactElement {
  const { page, thread, outlines } = crop;
  const { x, y, w, h } = getCropFrame(crop.rect, viewport);
  const frame = useDerivedValue(() => ({ x, y, w, h }));
  const displayedPage = useMemo(
    () => ({ page, viewport, frame }),
    [page, viewport, frame],
  );

  return (
    <PageContext value={displayedPage}>
      <BaseImage isLoading={false} />
      <DetailTiles />
      {thread && <MarkStrokes marks={[thread.mark]} />}
      <PageOverlay>
        {thread?.mark.kind === 'point' && (
          <Pin mark={thread.mark} number={thread.number} />
        )}
        {outlines.map(rect => (
          <RegionOutline key={`${rect.x}/${rect.y}`} rect={rect} />
        ))}
      </PageOverlay>
    </PageContext>
  );
}
