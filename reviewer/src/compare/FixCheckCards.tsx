import { Diff, Ellipsis, Equal, MapPinOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeUnrequestedChange } from '../../../core/compare/descriptions';
import {
  OUTCOME_COLORS,
  type CheckedRequest,
  type UnrequestedChange,
} from '../../../core/compare/fixCheck';
import type { ReviewPage } from '../../../core/records/review';
import {
  describeThreadLocation,
  formatAuthorName,
} from '../../../core/threads/descriptions';
import { CropRow } from './CropRow';

const OUTCOME_ICONS = {
  changed: Diff,
  unchanged: Equal,
  unmarked: MapPinOff,
  pending: Ellipsis,
};

export function RequestCard({
  request,
}: {
  request: CheckedRequest<ReviewPage>;
}): ReactNode {
  const { t } = useTranslation('viewer');
  const { thread, outcome, crops } = request;
  const OutcomeIcon = OUTCOME_ICONS[outcome];
  return (
    <article
      className="fix-check-card"
      aria-label={t('threads.thread', { number: thread.number })}
    >
      <header>
        <span
          className="pin"
          data-whole-file={!thread.mark}
          style={{ background: thread.mark?.color }}
        >
          {thread.number}
        </span>
        <span className="fix-check-location">
          {describeThreadLocation(t, thread)}
          {thread.isResolved && ` · ${t('threads.resolved')}`}
        </span>
        <span
          className="fix-check-outcome"
          style={{ color: OUTCOME_COLORS[outcome] }}
        >
          <OutcomeIcon size={14} strokeWidth={2.5} />
          <span>{t(`fixCheck.outcome.${outcome}`, { ns: 'compare' })}</span>
        </span>
      </header>
      {thread.comments.map(comment => (
        <div key={comment.id}>
          <p className="caption">{formatAuthorName(t, comment)}</p>
          <p className="fix-check-comment" dir="auto">
            {comment.body}
          </p>
        </div>
      ))}
      {crops && <CropRow crops={crops} />}
    </article>
  );
}

export function UnrequestedChangeCard({
  change,
}: {
  change: UnrequestedChange<ReviewPage>;
}): ReactNode {
  const { t, i18n } = useTranslation('compare');
  const { title, details } = describeUnrequestedChange(
    t,
    i18n.language,
    change,
  );
  return (
    <article className="fix-check-card" aria-label={title}>
      <strong>{title}</strong>
      {details.length > 0 && (
        <p className="secondary-text">{details.join(' ')}</p>
      )}
      <CropRow crops={change.crops} />
    </article>
  );
}
