import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionAction } from '../../../core/records/feedback';
import { describeDecisionLog } from '../../../core/threads/descriptions';
import { StatusIcon } from '../components/StatusLabel';
import { Timestamp } from '../components/Timestamp';
import { useDecisionLog } from '../review/useVersionContent';
import { DECISION_LOG_ID } from '../threads/panelFocus';

export function DecisionIcon({
  action,
}: {
  action: DecisionAction;
}): ReactNode {
  return action === 'set-aside' ? (
    <Undo2 size={18} />
  ) : (
    <StatusIcon status={action} size={18} />
  );
}

export function DecisionLog({ versionId }: { versionId: string }): ReactNode {
  const { t } = useTranslation('viewer');
  const lines = describeDecisionLog(t, useDecisionLog(versionId));
  if (lines.length === 0) {
    return null;
  }
  return (
    <ul
      id={DECISION_LOG_ID}
      tabIndex={-1}
      className="decision-log"
      aria-label={t('decisionLog.title')}
    >
      {lines.map(({ entry, description, supersededLabel }) => (
        <li key={entry.id} data-superseded={supersededLabel !== null}>
          <DecisionIcon action={entry.action} />
          <div>
            <strong>{description}</strong>
            <p className="caption">
              <Timestamp time={entry.createdAt} />
              {supersededLabel && ` · ${supersededLabel}`}
            </p>
            {entry.note && (
              <p className="user-text" dir="auto">
                {entry.note}
              </p>
            )}
          </div>
        </li>
      ))}
    </ul>
  );
}
