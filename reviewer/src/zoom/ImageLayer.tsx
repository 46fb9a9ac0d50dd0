import type { ComponentProps, ReactNode } from 'react';
import type { ImageLoad } from './useImageLoad';

interface ImageLayerProps extends ComponentProps<'img'> {
  image: ImageLoad;
  hasTransparency: boolean;
}

/** Once loaded, a transparent image gets its own backdrop, which hides the coarser layer below. */
export function ImageLayer({
  image,
  hasTransparency,
  ...imageProps
}: ImageLayerProps): ReactNode {
  if (!image.url || image.status === 'failed') {
    return null;
  }
  const hasBackdrop = hasTransparency && image.status === 'loaded';
  return (
    <img
      {...imageProps}
      className={hasBackdrop ? 'image-layer checkerboard' : 'image-layer'}
      src={image.url}
      alt=""
      onLoad={image.handleLoad}
      onError={image.handleError}
    />
  );
}
