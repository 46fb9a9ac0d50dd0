import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentTitle } from '../browser/useDocumentTitle';
import { LanguagePicker } from '../language/LanguagePicker';
import { ConnectionBanner } from './ConnectionBanner';
import { Logo } from './Logo';
import { Spinner } from './Spinner';

interface StatusPageProps {
  state: 'gone' | 'preparing' | 'failed';
}

export function StatusPage({ state }: StatusPageProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const title = t(`state.${state}.title`);
  useDocumentTitle(title);
  return (
    <main className="status-page">
      <LanguagePicker />
      <Logo size={64} />
      <h1>{title}</h1>
      <p>{t(`state.${state}.hint`)}</p>
      {state === 'preparing' && (
        <>
          <Spinner />
          <ConnectionBanner />
        </>
      )}
    </main>
  );
}
