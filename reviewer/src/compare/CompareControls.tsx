import { ArrowRight, ChevronDown, TriangleAlert } from 'lucide-react';
import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  COMPARE_MODES,
  type CompareAction,
  type CompareState,
} from '../../../core/compare/compareState';
import { describePageCountMismatch } from '../../../core/compare/descriptions';
import type {
  ComparedVersion,
  PairSide,
} from '../../../core/compare/versionPair';
import { Button } from '../components/Button';
import { Select } from '../components/Select';
import { useVersions } from '../review/useVersionContent';

interface CompareControlsProps {
  state: CompareState;
  dispatch: Dispatch<CompareAction<ComparedVersion>>;
}

function SidePicker({
  side,
  state,
  dispatch,
}: CompareControlsProps & { side: PairSide }): ReactNode {
  const { t } = useTranslation(['common', 'compare']);
  const versions = useVersions();

  function handleChange(versionId: string): void {
    const version = versions.find(({ id }) => id === versionId);
    if (version) {
      dispatch({ type: 'select-version', side, version });
    }
  }

  return (
    <Select
      label={t(`compare:${side}`)}
      value={state.pair[side].id}
      options={versions.map(({ id, number }) => ({
        value: id,
        label: t('version', { number }),
      }))}
      onChange={handleChange}
    >
      {t('version', { number: state.pair[side].number })}
      <ChevronDown size={16} />
    </Select>
  );
}

export function CompareControls({
  state,
  dispatch,
}: CompareControlsProps): ReactNode {
  const { t } = useTranslation('compare');
  const mismatchNotice = describePageCountMismatch(t, state.pair);
  return (
    <>
      <div className="compare-controls">
        <div className="compare-pair">
          <SidePicker side="versionA" state={state} dispatch={dispatch} />
          <ArrowRight size={16} />
          <SidePicker side="versionB" state={state} dispatch={dispatch} />
        </div>
        <div className="segmented" role="group" aria-label={t('modes.label')}>
          {COMPARE_MODES.map(mode => (
            <Button
              key={mode}
              aria-pressed={mode === state.mode}
              onClick={() => dispatch({ type: 'set-mode', mode })}
            >
              {t(`modes.${mode}`)}
            </Button>
          ))}
        </div>
      </div>
      {mismatchNotice && (
        <p className="compare-notice" role="status">
          <TriangleAlert size={16} />
          {mismatchNotice}
        </p>
      )}
    </>
  );
}
