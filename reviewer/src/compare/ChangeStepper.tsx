import { ChevronLeft, ChevronRight, Maximize } from 'lucide-react';
import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CompareAction,
  CompareState,
} from '../../../core/compare/compareState';
import { summarizeChanges } from '../../../core/compare/summary';
import { IconButton } from '../components/Button';
import { ComparisonProgress } from './ComparisonProgress';
import type { ComparisonQuery } from './useComparisons';

interface ChangeStepperProps {
  state: CompareState;
  query: ComparisonQuery;
  dispatch: Dispatch<CompareAction>;
}

export function ChangeStepper({
  state,
  query,
  dispatch,
}: ChangeStepperProps): ReactNode {
  const { t, i18n } = useTranslation('compare');
  const { pageIndex, regionIndex } = state.position;
  const { title, details, previousChange, nextChange } = summarizeChanges(
    t,
    i18n.language,
    state,
    query,
  );

  return (
    <div className="change-stepper">
      <div className="change-summary" role="status">
        <strong>{title}</strong>
        {details.map(detail => (
          <p key={detail}>{detail}</p>
        ))}
      </div>
      {regionIndex !== null && (
        <IconButton
          icon={Maximize}
          label={t('zoom.fit', { ns: 'viewer' })}
          onClick={() => dispatch({ type: 'show-page', pageIndex })}
        />
      )}
      {previousChange && nextChange && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('changes.previous')}
            onClick={() =>
              dispatch({ type: 'show-change', position: previousChange })
            }
          />
          <IconButton
            variant="primary"
            icon={ChevronRight}
            label={t('changes.next')}
            onClick={() =>
              dispatch({ type: 'show-change', position: nextChange })
            }
          />
        </>
      )}
      <ComparisonProgress query={query} pair={state.pair} />
    </div>
  );
}
