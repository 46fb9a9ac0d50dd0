import { ChevronUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStandingDecisions } from '../../../core/decisions';
import type { ReviewVersion } from '../../../core/records/review';
import { describeDecision } from '../../../core/threads/descriptions';
import {
  isSameAuthor,
  type PermissionContext,
} from '../../../core/threads/permissions';
import { useDecisionLog } from '../review/useVersionContent';
import { useViewStore } from '../review/viewStore';
import { openDecisionLog } from '../threads/panelFocus';
import { Button } from '../components/Button';
import { CertificateButton } from './CertificateButton';
import { DecisionDialog } from './DecisionDialog';
import { DecisionIcon } from './DecisionLog';
import { VerdictButtons } from './VerdictButtons';
import { ViewLatestButton } from './ViewLatestButton';
import { DECISION_BAR_ID } from './useSubmitDecision';
import './decisions.css';

interface DecisionBarProps {
  version: ReviewVersion;
  permissions: PermissionContext;
}

export function DecisionBar({
  version,
  permissions: { author, isLatestVersion },
}: DecisionBarProps): ReactNode {
  const { t } = useTranslation('viewer');
  const log = useDecisionLog(version.id);
  const pendingVerdict = useViewStore(view => view.pendingVerdict);

  const standingEntries = getStandingDecisions(log);
  const ownEntry = standingEntries.find(entry => isSameAuthor(entry, author));
  const otherEntries = standingEntries.filter(
    entry => entry.action !== ownEntry?.action || !isLatestVersion,
  );
  const summaryEntry =
    otherEntries.find(entry => entry.action === 'rejected') ??
    otherEntries.at(-1);
  return (
    <section
      id={DECISION_BAR_ID}
      className="decision-bar"
      aria-label={t('decision.label', { ns: 'reviewer' })}
      tabIndex={-1}
    >
      {summaryEntry && (
        <Button
          variant="ghost"
          className="decision-summary"
          onClick={openDecisionLog}
        >
          <DecisionIcon action={summaryEntry.action} />
          <span className="truncated">{describeDecision(t, summaryEntry)}</span>
          <ChevronUp size={16} />
        </Button>
      )}
      {isLatestVersion ? (
        <VerdictButtons versionNo={version.number} ownEntry={ownEntry} />
      ) : (
        <>
          <p className="secondary-text">{t('versions.readOnly')}</p>
          <ViewLatestButton />
        </>
      )}
      {log.some(entry => isSameAuthor(entry, author)) && (
        <CertificateButton key={version.id} versionId={version.id} />
      )}
      {pendingVerdict && author && (
        <DecisionDialog version={version} verdict={pendingVerdict} />
      )}
    </section>
  );
}
