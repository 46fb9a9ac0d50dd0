import type { ReactNode } from 'react';
import { getPagesToPreload } from '../../../core/geometry/preloading';
import type { ReviewPage } from '../../../core/records/review';
import { useImageUrl } from '../api/useImageUrl';
import { useVersionPages } from '../review/useVersionContent';

function PreloadedImage({ imageKey }: { imageKey: string }): ReactNode {
  return <img src={useImageUrl(imageKey)} alt="" fetchPriority="low" hidden />;
}

/** Loads the images of the pages around `page`. */
export function PagePreloader({ page }: { page: ReviewPage }): ReactNode {
  const pages = useVersionPages(page.versionId);
  return getPagesToPreload(pages, page.index).map(({ imageKey }) => (
    <PreloadedImage key={imageKey} imageKey={imageKey} />
  ));
}
