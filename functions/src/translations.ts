import type { FlatNamespace, TFunction } from 'i18next';
import { createI18n } from '../../core/i18n/createI18n';
import { DEFAULT_LOCALE, type Locale } from '../../core/i18n/locales';
import { resources } from '../../core/i18n/resources';

const i18n = createI18n(DEFAULT_LOCALE, resources);

export function getTranslator<Namespace extends FlatNamespace>(
  locale: Locale,
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT<Namespace, undefined, Namespace>(locale, namespace);
}
