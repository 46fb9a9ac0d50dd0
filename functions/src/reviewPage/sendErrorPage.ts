import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import type { ErrorCode } from '../../../core/errors';
import { getTranslator } from '../translations';
import { getHttpStatus } from './httpStatus';
import { LOGO_SVG } from './logo';
import { sendDocument } from './sendDocument';
import type { Site } from './site';
import { getRequestLocale } from './translations';

/** Unknown, regenerated and deleted links all get the same `link-gone` page. */
export function sendErrorPage(
  site: Site,
  request: Request,
  response: Response,
  code: ErrorCode,
): void {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale, 'reviewer');
  const state = code === 'link-gone' ? 'gone' : 'failed';
  const title = t(`state.${state}.title`);
  const description = t(`state.${state}.hint`);
  sendDocument(site, response.status(getHttpStatus(code)), {
    locale,
    title,
    description,
    imageOrigin: null,
    bodyHtml: `<main class="status-page">${LOGO_SVG}<h1>${escapeHtml(title)}</h1><p>${escapeHtml(description)}</p></main>`,
  });
}
