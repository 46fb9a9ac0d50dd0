import escapeHtml from 'escape-html';
import {
  BOOTSTRAP_ELEMENT_ID,
  ROOT_ELEMENT_ID,
  type ReviewBootstrap,
} from '../../../core/records/reviewBootstrap';
import { getTranslator } from '../translations';
import type { Site } from './site';

/** The first page's thumbnail, which the script replaces with the zoomable page. */
function renderFirstPage({
  snapshot,
  signedImages,
  locale,
}: ReviewBootstrap): string {
  const page = snapshot.pages.find(({ index }) => index === 0);
  const image = signedImages.find(({ key }) => key === page?.thumbnailKey);
  if (!page || !image) {
    return '';
  }
  const label = getTranslator(locale, 'common')('page', { number: 1 });
  const backdropClass = page.hasTransparency ? 'checkerboard' : '';
  return `<img class="${backdropClass}" src="${escapeHtml(image.url)}" alt="${escapeHtml(label)}" fetchpriority="high">`;
}

export function renderReviewBody(
  site: Site,
  bootstrap: ReviewBootstrap,
): string {
  const t = getTranslator(bootstrap.locale, 'reviewer');
  // Escaping `<` prevents user text from closing the script element.
  const bootstrapJson = JSON.stringify(bootstrap).replaceAll('<', '\\u003c');
  const preloadLinks = site.preloadPaths.map(
    path => `<link rel="modulepreload" href="${path}">`,
  );
  return `<div id="${ROOT_ELEMENT_ID}"><main class="review">
<div class="stage static-page">${renderFirstPage(bootstrap)}</div>
<noscript class="banner">${escapeHtml(t('scriptRequired'))}</noscript>
</main></div>
<script type="module" src="${site.scriptPath}"></script>${preloadLinks.join('')}
<script type="application/json" id="${BOOTSTRAP_ELEMENT_ID}">${bootstrapJson}</script>`;
}
