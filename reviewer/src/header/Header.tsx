import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeDecisions } from '../../../core/decisions';
import type { ReviewVersion } from '../../../core/records/review';
import { useDocumentTitle } from '../browser/useDocumentTitle';
import { Logo } from '../components/Logo';
import { StatusLabel } from '../components/StatusLabel';
import { LanguagePicker } from '../language/LanguagePicker';
import { useReviewStore } from '../review/reviewStore';
import { useDecisionLog } from '../review/useVersionContent';
import { VersionPicker } from './VersionPicker';
import './header.css';

export function Header({ version }: { version: ReviewVersion }): ReactNode {
  const { t } = useTranslation('reviewer');
  const { name, senderName } = useReviewStore(review => review.file);
  // The log has this reviewer's decision before a poll updates `version`.
  const { decision } = summarizeDecisions(useDecisionLog(version.id));
  useDocumentTitle(name);

  return (
    <div className="header">
      <Logo size={32} />
      <div className="header-title">
        <h1 className="truncated" title={name}>
          {name}
        </h1>
        <div className="header-details caption">
          <StatusLabel status={decision} />
          {senderName && (
            <span className="truncated">
              {t('sentBy', { name: senderName })}
            </span>
          )}
        </div>
      </div>
      <VersionPicker version={version} />
      <LanguagePicker />
    </div>
  );
}
