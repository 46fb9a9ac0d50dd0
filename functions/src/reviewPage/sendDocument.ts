import escapeHtml from 'escape-html';
import type { Response } from 'express';
import type { Locale } from '../../../core/i18n/locales';
import { colors } from '../../../core/theme';
import { LOGO_SVG } from './logo';
import { formatContentSecurityPolicy } from './securityHeaders';
import type { Site } from './site';

interface HtmlDocument {
  locale: Locale;
  title: string;
  description: string;
  /** Origin of the signed image URLs; null for a static page. */
  imageOrigin: string | null;
  /** Inserted verbatim: the caller escapes. */
  bodyHtml: string;
}

export function sendDocument(
  site: Site,
  response: Response,
  { locale, title, description, imageOrigin, bodyHtml }: HtmlDocument,
): void {
  response.set(
    'Content-Security-Policy',
    formatContentSecurityPolicy(site.stylesheet, imageOrigin),
  );
  response.send(`<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="theme-color" content="${colors.background}">
<meta name="description" content="${escapeHtml(description)}">
<meta property="og:site_name" content="Inkpass">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
<meta property="og:image" content="${site.previewImageUrl}">
<meta name="twitter:card" content="summary">
<title>${escapeHtml(title)} · Inkpass</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<style>${site.stylesheet}</style>
</head>
<body>${bodyHtml}</body>
</html>`);
}
