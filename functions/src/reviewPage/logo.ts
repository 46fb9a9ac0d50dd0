import { colors } from '../../../core/theme';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" width="56" height="56" fill="none" stroke="${colors.accent}" stroke-width="2" aria-hidden="true"><path d="m8 12 3 3 5-6"/></svg>`;
