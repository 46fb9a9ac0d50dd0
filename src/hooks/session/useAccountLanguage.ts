import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/SessionContext';

/** Applies the account's language at sign-in and when another device changes it. */
export function useAccountLanguage(): void {
  const { i18n } = useTranslation();
  const { locale } = useUser();

  // `i18n` gets a new identity on each language change, which must not rerun the effect.
  const applyLocale = useEffectEvent(() => void i18n.changeLanguage(locale));

  useEffect(() => applyLocale(), [locale]);
}
