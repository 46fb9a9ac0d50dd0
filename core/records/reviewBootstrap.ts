import type { ResourceLanguage } from 'i18next';
import type { Locale } from '../i18n/locales';
import type { SignedObject } from '../operations/media';
import type { ReviewSnapshot } from './review';

export const BOOTSTRAP_ELEMENT_ID = 'bootstrap';
export const ROOT_ELEMENT_ID = 'root';

/** Embedded in the reviewer page's HTML, so that the first render needs no request. */
export interface ReviewBootstrap {
  /** Path prefix of the review function's public address; may be empty. */
  basePath: string;
  shareToken: string;
  snapshot: ReviewSnapshot;
  signedImages: SignedObject[];
  locale: Locale;
  translations: ResourceLanguage;
}
