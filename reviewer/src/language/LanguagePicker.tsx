import { useMutation } from '@tanstack/react-query';
import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALE_NAMES, LOCALES, matchLocale } from '../../../core/i18n/locales';
import { Select } from '../components/Select';
import { Spinner } from '../components/Spinner';
import { switchLanguage } from './i18n';

const LANGUAGE_OPTIONS = LOCALES.map(value => ({
  value,
  label: LOCALE_NAMES[value],
}));

export function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation('reviewer');
  const { mutate, isPending, variables } = useMutation({
    mutationFn: switchLanguage,
    // Runs in order, and waits for a connection.
    scope: { id: 'language' },
    networkMode: 'offlineFirst',
    retry: 3,
  });
  return (
    <Select
      className="button-ghost icon-button language-picker"
      label={t('language')}
      value={isPending ? variables : matchLocale([i18n.language])}
      options={LANGUAGE_OPTIONS}
      onChange={mutate}
    >
      {isPending ? <Spinner /> : <Globe size={20} />}
    </Select>
  );
}
