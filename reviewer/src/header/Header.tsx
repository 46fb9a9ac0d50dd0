import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewVersion } from '../../../core/records/review';
import { useDocumentTitle } from '../browser/useDocumentTitle';
import { Logo } from '../components/Logo';
import { LanguagePicker } from '../language/LanguagePicker';
import { useReviewStore } from '../review/reviewStore';
import { VersionPicker } from './VersionPicker';
import './header.css';

export function Header({ version }: { version: ReviewVersion }): ReactNode {
  const { t } = useTranslation('reviewer');
  const { name, senderName } = useReviewStore(review => review.file);
  useDocumentTitle(name);

  return (
    <div className="header">
      <Logo size={32} />
      <div className="header-title">
        <h1 className="truncated" title={name}>
          {name}
        </h1>

        {senderName && (
          <p className="caption truncated">
            {t('sentBy', { name: senderName })}
          </p>
        )}
      </div>
      <VersionPicker version={version} />
      <LanguagePicker />
    </div>
  );
}
