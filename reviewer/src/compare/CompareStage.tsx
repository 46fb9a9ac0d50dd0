import { Repeat2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompareState } from '../../../core/compare/compareState';
import { isPaneAVisible, type Panes } from '../../../core/compare/panes';
import type { ReviewPage } from '../../../core/records/review';
import { IconButton } from '../components/Button';
import { createCameraStore } from '../zoom/cameraStore';
import { ComparePane } from './ComparePane';
import { useHoldHandlers } from './useHoldHandlers';

interface CompareStageProps {
  state: CompareState;
  panes: Panes<ReviewPage>;
  onTurnPage: (offset: number) => void;
}

/** In highlight mode A stays mounted over B, so that flipping is instant at any zoom. */
export function CompareStage({
  state: { mode, position },
  panes,
  onTurnPage,
}: CompareStageProps): ReactNode {
  const { t } = useTranslation('compare');
  const [cameraStore] = useState(createCameraStore);
  const [isFlipped, setIsFlipped] = useState(false);
  const holdHandlers = useHoldHandlers(setIsFlipped);
  const { paneA, paneB } = panes;
  const isAOverlaid = mode === 'highlight' && paneB.page !== undefined;
  const canFlip = isAOverlaid && paneA.page !== undefined;

  return (
    <div className="compare-stage" data-mode={mode}>
      <ComparePane
        pane={paneA}
        cameraStore={cameraStore}
        focusRect={paneB.page ? null : position.focusRect}
        onTurnPage={onTurnPage}
        inert={isAOverlaid}
        data-visible={isPaneAVisible(mode, panes, isFlipped)}
      />
      <ComparePane
        pane={paneB}
        cameraStore={cameraStore}
        focusRect={position.focusRect}
        onTurnPage={onTurnPage}
        {...(canFlip && holdHandlers)}
      />
      {canFlip && (
        <IconButton
          variant="secondary"
          className="compare-flip"
          icon={Repeat2}
          label={t('showVersion', {
            number: (isFlipped ? paneB : paneA).versionNumber,
          })}
          onClick={() => setIsFlipped(!isFlipped)}
        />
      )}
    </div>
  );
}
