import type { Request, Response } from 'express';
import type { ResourceLanguage } from 'i18next';
import { matchLocale, type Locale } from '../../../core/i18n/locales';
import { resources } from '../../../core/i18n/resources';

export function getRequestLocale(request: Request): Locale {
  return matchLocale(request.acceptsLanguages());
}

/** Only the namespaces that the reviewer page uses. */
export function getPageTranslations(locale: Locale): ResourceLanguage {
  const { common, compare, errors, reviewer, viewer } = resources[locale];
  return { common, compare, errors, reviewer, viewer };
}

export function sendTranslations(request: Request, response: Response): void {
  response.json(getPageTranslations(matchLocale([request.params.locale])));
}
