import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewPage } from '../../../core/records/review';
import {
  filterThreads,
  getPageThreads,
  type Thread,
} from '../../../core/threads/threads';
import { useImageUrl } from '../api/useImageUrl';
import { useHasLoadedPage } from '../review/openedPages';
import { openPage } from '../review/viewStore';
import { ImageLayer } from '../zoom/ImageLayer';
import { ARROW_KEY_DIRECTIONS } from '../zoom/keyboardNavigation';
import { useImageLoad } from '../zoom/useImageLoad';

interface ThumbnailProps {
  page: ReviewPage;
  isCurrent: boolean;
  openThreadCount: number;
}

function Thumbnail({
  page,
  isCurrent,
  openThreadCount,
}: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);
  // On a slow connection, the page on screen gets the bandwidth first.
  const shouldLoad = useHasLoadedPage() || isCurrent;
  const image = useImageLoad(
    useImageUrl(shouldLoad ? page.thumbnailKey : null),
  );

  useEffect(() => {
    const button = buttonRef.current;
    if (isCurrent && button) {
      button.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      if (button.parentElement?.contains(document.activeElement)) {
        button.focus();
      }
    }
  }, [isCurrent]);

  const number = page.index + 1;
  return (
    <button
      ref={buttonRef}
      type="button"
      className="thumbnail"
      aria-label={t('page', { number })}
      aria-current={isCurrent && 'page'}
      tabIndex={isCurrent ? 0 : -1}
      onClick={() => openPage(page.index)}
    >
      <span
        className="thumbnail-image"
        style={{ aspectRatio: page.width / page.height }}
        data-landscape={page.width > page.height}
      >
        <ImageLayer
          image={image}
          hasTransparency={page.hasTransparency}
          loading="lazy"
        />
        {openThreadCount > 0 && (
          <span className="badge">{openThreadCount}</span>
        )}
      </span>
      {number}
    </button>
  );
}

interface ThumbnailsProps {
  pages: ReviewPage[];
  currentIndex: number;
  threads: Thread[];
}

/** One tab stop; the arrow keys move between pages. */
export function Thumbnails({
  pages,
  currentIndex,
  threads,
}: ThumbnailsProps): ReactNode {
  const { t } = useTranslation('viewer');
  const openThreads = filterThreads(threads, 'open');

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = ARROW_KEY_DIRECTIONS[event.key];
    const page = direction && pages[currentIndex + direction.x + direction.y];
    if (page && !event.altKey) {
      event.preventDefault();
      openPage(page.index);
    }
  }

  return (
    <nav
      className="thumbnails"
      aria-label={t('pages.label')}
      onKeyDown={handleKeyDown}
    >
      {pages.map(page => (
        <Thumbnail
          key={page.id}
          page={page}
          isCurrent={page.index === currentIndex}
          openThreadCount={getPageThreads(openThreads, page.index).length}
        />
      ))}
    </nav>
  );
}
