import { useTranslation } from 'react-i18next';
import { matchLocale, type Locale } from '../../core/i18n/locales';

export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return matchLocale([i18n.language]);
}
