import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { getTranslator } from '../translations';
import { renderDeletionForm, type DeletionFormState } from './deletionForm';
import { LOGO_SVG } from './logo';
import { sendDocument } from './sendDocument';
import type { Site } from './site';
import { getRequestLocale } from './translations';

const SECTIONS = ['removedData', 'subscription'] as const;

/** Google Play requires a way to delete an account without the app. */
export function sendDeleteAccountPage(
  site: Site,
  request: Request,
  response: Response,
  formState: DeletionFormState = { step: 'email', email: '' },
): void {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale, 'reviewer');
  const title = t('deleteAccount.title');
  const description = t('deleteAccount.introduction');
  const sections = SECTIONS.map(
    section => `<h2>${escapeHtml(t(`deleteAccount.${section}.title`))}</h2>
<p>${escapeHtml(t(`deleteAccount.${section}.body`))}</p>`,
  );
  sendDocument(site, response, {
    locale,
    title,
    description,
    imageOrigin: null,
    bodyHtml: `<main class="article">${LOGO_SVG}
<h1>${escapeHtml(title)}</h1>
${renderDeletionForm(locale, formState)}
${sections.join('')}
</main>`,
  });
}
