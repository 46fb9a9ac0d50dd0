import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewPage } from '../../../core/records/review';
import { useImageUrl } from '../api/useImageUrl';
import { useHasLoadedPage } from '../review/openedPages';
import { ImageLayer } from '../zoom/ImageLayer';
import { ARROW_KEY_DIRECTIONS } from '../zoom/keyboardNavigation';
import { useImageLoad } from '../zoom/useImageLoad';

interface ThumbnailCallbacks {
  onSelect: (pageIndex: number) => void;
  renderBadge: (page: ReviewPage) => ReactNode;
  /** Appended to the page's accessible name. */
  describePage?: (page: ReviewPage) => string;
}

interface ThumbnailProps extends ThumbnailCallbacks {
  page: ReviewPage;
  isCurrent: boolean;
}

function Thumbnail({
  page,
  isCurrent,
  onSelect,
  renderBadge,
  describePage,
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
  const labelParts = [t('page', { number }), describePage?.(page)];
  return (
    <button
      ref={buttonRef}
      type="button"
      className="thumbnail"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-current={isCurrent && 'page'}
      tabIndex={isCurrent ? 0 : -1}
      onClick={() => onSelect(page.index)}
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
        {renderBadge(page)}
      </span>
      {number}
    </button>
  );
}

interface ThumbnailsProps extends ThumbnailCallbacks {
  pages: ReviewPage[];
  currentIndex: number;
}

/** One tab stop; the arrow keys move between pages. */
export function Thumbnails({
  pages,
  currentIndex,
  ...callbacks
}: ThumbnailsProps): ReactNode {
  const { t } = useTranslation('viewer');

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = ARROW_KEY_DIRECTIONS[event.key];
    const page = direction && pages[currentIndex + direction.x + direction.y];
    if (page && !event.altKey) {
      event.preventDefault();
      callbacks.onSelect(page.index);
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
          {...callbacks}
        />
      ))}
    </nav>
  );
}
