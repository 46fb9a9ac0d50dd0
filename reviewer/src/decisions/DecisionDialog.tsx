import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecisionStatement } from '../../../core/decisionStatement';
import { getErrorCode, type ErrorCode } from '../../../core/errors';
import type { Verdict } from '../../../core/records/feedback';
import type { ReviewFile, ReviewVersion } from '../../../core/records/review';
import { Dialog } from '../components/Dialog';
import { ErrorMessage } from '../components/ErrorMessage';
import { SubmitButton } from '../components/SubmitButton';
import { setDecisionNote, useDraftStore } from '../drafts/draftStore';
import { useReviewStore } from '../review/reviewStore';
import { updateView } from '../review/viewStore';
import { ApprovalReminders } from './ApprovalReminders';
import { useSubmitDecision } from './useSubmitDecision';
import { ViewLatestButton } from './ViewLatestButton';

interface DecisionDialogProps {
  version: ReviewVersion;
  verdict: Verdict;
}

function findBlockingError(
  file: ReviewFile,
  versionId: string,
): ErrorCode | null {
  if (file.latestVersionId !== versionId) {
    return 'version-superseded';
  }
  return file.isProcessing ? 'version-processing' : null;
}

export function DecisionDialog({
  version,
  verdict,
}: DecisionDialogProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const { t: translateCommon } = useTranslation();
  const errorId = useId();
  const file = useReviewStore(review => review.file);
  const reviewerName = useReviewStore(review => review.reviewer?.displayName);
  const note = useDraftStore(state => state.decisionNotes[verdict]);
  const { number } = version;
  const statement = formatDecisionStatement(translateCommon, {
    action: verdict,
    fileName: file.name,
    versionNo: number,
    subjectName: null,
  });
  const { mutate, reset, isPending, error } = useSubmitDecision(
    version.id,
    verdict,
    statement,
  );

  const blockingError = findBlockingError(file, version.id);
  const errorCode = blockingError ?? (error && getErrorCode(error));
  const submitButton = (
    <SubmitButton
      variant={verdict === 'approved' ? 'primary' : 'danger'}
      isBusy={isPending}
      disabled={blockingError !== null}
    >
      {t(`decision.${verdict}.action`)}
    </SubmitButton>
  );

  return (
    <Dialog
      title={t(`decision.${verdict}.title`, { number })}
      onClose={() => updateView({ pendingVerdict: null })}
      onSubmit={() => mutate(note)}
      action={
        blockingError === 'version-superseded' ? (
          <ViewLatestButton />
        ) : (
          submitButton
        )
      }
    >
      <blockquote className="statement">
        <p>{statement}</p>
        <p className="statement-author">— {reviewerName}</p>
      </blockquote>
      {verdict === 'approved' && <ApprovalReminders version={version} />}
      <label className="field-label">
        {t(`decision.${verdict}.noteLabel`)}
        <textarea
          className="field"
          rows={verdict === 'rejected' ? 3 : 2}
          dir="auto"
          required={verdict === 'rejected'}
          readOnly={isPending}
          aria-invalid={
            errorCode === 'note-required' || errorCode === 'comment-too-long'
          }
          aria-describedby={errorId}
          value={note}
          onChange={event => {
            reset();
            setDecisionNote(verdict, event.target.value);
          }}
        />
      </label>
      <ErrorMessage id={errorId} code={errorCode} />
    </Dialog>
  );
}
