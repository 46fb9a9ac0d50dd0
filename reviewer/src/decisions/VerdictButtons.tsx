import { Check, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Verdict } from '../../../core/records/feedback';
import type { ReviewDecision } from '../../../core/records/review';
import { StatusIcon } from '../components/StatusLabel';
import { SubmitButton } from '../components/SubmitButton';
import { useReviewStore } from '../review/reviewStore';
import { updateView } from '../review/viewStore';

interface VerdictButtonsProps {
  versionNo: number;
  /** This reviewer's standing decision. */
  ownEntry: ReviewDecision | undefined;
}

function openConfirmation(pendingVerdict: Verdict): void {
  updateView({ pendingVerdict });
}

export function VerdictButtons({
  versionNo,
  ownEntry,
}: VerdictButtonsProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const isDisabled = useReviewStore(
    review => review.file.isProcessing || review.reviewer === null,
  );

  if (!ownEntry) {
    return (
      <>
        <p className="decision-question">
          {t('decision.question', { number: versionNo })}
        </p>
        <SubmitButton
          variant="secondary"
          className="reject-button"
          icon={X}
          disabled={isDisabled}
          onClick={() => openConfirmation('rejected')}
        >
          {t('decision.rejected.action')}
        </SubmitButton>
        <SubmitButton
          icon={Check}
          disabled={isDisabled}
          onClick={() => openConfirmation('approved')}
        >
          {t('decision.approved.action')}
        </SubmitButton>
      </>
    );
  }

  const isApproved = ownEntry.action === 'approved';
  const verdict = isApproved ? 'approved' : 'rejected';
  return (
    <>
      <div className="decision-recorded" role="status">
        <StatusIcon status={verdict} size={28} />
        <div>
          <strong>{t('decision.recorded')}</strong>
          <p className="secondary-text">
            {t(`decision.${verdict}.summary`, { number: versionNo })}
          </p>
        </div>
      </div>
      <SubmitButton
        variant="secondary"
        disabled={isDisabled}
        onClick={() => openConfirmation(isApproved ? 'rejected' : 'approved')}
      >
        {t('decision.change')}
      </SubmitButton>
    </>
  );
}
