import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewPage } from '../../../core/records/review';
import { useImageUrl } from '../api/useImageUrl';
import { useIsRenderingTiles } from '../api/useTileUrl';
import { Button } from '../components/Button';
import { Spinner } from '../components/Spinner';
import { markPageOpened } from '../review/openedPages';
import { ImageLayer } from './ImageLayer';
import { PagePreloader } from './PagePreloader';
import { TileFailure } from './TileFailure';
import { TileLayer } from './TileLayer';
import { useImageLoad } from './useImageLoad';
import { useViewport } from './viewportContext';

interface PageFrameProps {
  page: ReviewPage;
  children: ReactNode;
}

/** Resized rather than scaled, so that strokes and pins keep their size without a React render. */
export function PageFrame({ page, children }: PageFrameProps): ReactNode {
  const { t } = useTranslation(['common', 'viewer']);
  const viewport = useViewport();
  const frameRef = useRef<HTMLDivElement>(null);
  const thumbnail = useImageLoad(useImageUrl(page.thumbnailKey));
  const image = useImageLoad(useImageUrl(page.imageKey));
  const isRenderingTiles = useIsRenderingTiles(page);

  useLayoutEffect(() => {
    const applyFrame = (): void => {
      const { x, y, w, h } = viewport.getFrame();
      frameRef.current!.style.cssText = `left:${x}px;top:${y}px;width:${w}px;height:${h}px`;
    };
    applyFrame();
    return viewport.state.subscribe(applyFrame);
  }, [viewport]);

  useEffect(() => {
    if (image.status === 'loaded') {
      markPageOpened(page);
    }
  }, [image.status, page]);

  return (
    <>
      <div ref={frameRef} className="page-frame" data-status={image.status}>
        <ImageLayer image={thumbnail} hasTransparency={page.hasTransparency} />
        <ImageLayer image={image} hasTransparency={page.hasTransparency} />
        <TileLayer page={page} />
        {children}
      </div>
      {image.status === 'loaded' && <PagePreloader page={page} />}
      {(image.status === 'loading' || isRenderingTiles) && (
        <div className="page-loading">
          <Spinner label={t('loading')} />
        </div>
      )}
      <TileFailure pageId={page.id} />
      {image.status === 'failed' && (
        <div className="page-error floating" role="alert">
          {t('viewer:pages.loadFailed')}
          <Button onClick={image.retryLoad}>{t('actions.retry')}</Button>
        </div>
      )}
    </>
  );
}
