import { CROP_MARKS_PATH, LOGO_VIEW_BOX, TICK_PATH } from '../../../core/logo';
import { colors } from '../../../core/theme';

/** Includes its own background, because it is also the favicon. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO_VIEW_BOX}" width="64" height="64" fill="none" stroke-linecap="round" stroke-linejoin="round" role="img" aria-label="Inkpass">
<rect width="64" height="64" rx="10" fill="${colors.background}"/>
<path d="${CROP_MARKS_PATH}" stroke="${colors.text}" stroke-width="2.5"/>
<path d="${TICK_PATH}" stroke="${colors.accent}" stroke-width="6"/>
</svg>`;
