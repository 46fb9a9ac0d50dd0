import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createClientId } from '../../../core/clientId';
import { matchLocale } from '../../../core/i18n/locales';
import type { Verdict } from '../../../core/records/feedback';
import type { ReviewDecision } from '../../../core/records/review';
import { callOperation } from '../api/callOperation';
import { parseText } from '../api/parseText';
import { setDecisionNote } from '../drafts/draftStore';
import { useOpenedPageIndexes } from '../review/openedPages';
import { applyChanges } from '../review/reviewStore';
import { updateViewAndFocus } from '../review/updateViewAndFocus';

export const DECISION_BAR_ID = 'decision-bar';

/** The mutation's variable is the note. Retries share a `clientId`, so they log one entry. */
export function useSubmitDecision(
  versionId: string,
  verdict: Verdict,
  displayedStatement: string,
): UseMutationResult<ReviewDecision, Error, string> {
  const { i18n } = useTranslation();
  const [clientId] = useState(createClientId);
  const openedPageIndexes = useOpenedPageIndexes(versionId);
  const noteField = verdict === 'rejected' ? 'requiredNote' : 'optionalNote';

  return useMutation({
    mutationFn: (note: string) =>
      callOperation('submitDecision', {
        clientId,
        versionId,
        verdict,
        note: parseText(noteField, note),
        locale: matchLocale([i18n.language]),
        openedPageIndexes,
        displayedStatement,
      }),
    onSuccess: entry => {
      applyChanges({ decisions: [entry] });
      setDecisionNote(verdict, '');
      updateViewAndFocus(
        {
          pendingVerdict: null,
          panel: 'closed',
          selectedThreadId: null,
          hasNewVersionNotice: false,
        },
        DECISION_BAR_ID,
      );
    },
  });
}
