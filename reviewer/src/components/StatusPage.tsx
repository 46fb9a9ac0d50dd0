import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentTitle } from '../browser/useDocumentTitle';
import { LanguagePicker } from '../language/LanguagePicker';
import { Logo } from './Logo';

interface StatusPageProps {
  state: 'gone' | 'preparing' | 'failed';
  children?: ReactNode;
}

export function StatusPage({ state, children }: StatusPageProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const title = t(`state.${state}.title`);
  useDocumentTitle(title);
  return (
    <main className="status-page">
      <LanguagePicker />
      <Logo size={64} />
      <h1>{title}</h1>
      <p>{t(`state.${state}.hint`)}</p>
      {children}
    </main>
  );
}
