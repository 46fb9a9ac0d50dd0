import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { CompareState } from '../../../core/compare/compareState';
import { isPaneAVisible, type Panes } from '../../../core/compare/panes';
import { FIT_CAMERA } from '../../../core/geometry/camera';
import type { Page } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import type { PageFocus } from '../../hooks/viewer/usePageFrame';
import { useZoom, ZOOM_DURATION_MS } from '../../hooks/viewer/useZoom';
import { commonStyles } from '../commonStyles';
import IconButton from '../IconButton';
import ComparePane from './ComparePane';

interface CompareStageProps {
  state: CompareState;
  panes: Panes<Page>;
  isWide: boolean;
  onSwipe: (pageOffset: number) => void;
}

/** In highlight mode A stays mounted over B, so that flipping is instant at any zoom. */
export default function CompareStage({
  state,
  panes,
  isWide,
  onSwipe,
}: CompareStageProps): ReactElement {
  const { t } = useTranslation('compare');
  const zoom = useZoom();
  const [isFlipped, setIsFlipped] = useState(false);
  const { position } = state;
  const focus = useMemo<PageFocus | null>(
    () =>
      position.regionIndex === null
        ? null
        : { rect: position.focusRect, mode: 'zoom' },
    [position],
  );

  // A focus is reapplied on every resize, which would undo the user's own zoom.
  useEffect(() => {
    if (position.regionIndex === null) {
      scheduleOnUI(zoom.animateCamera, FIT_CAMERA, ZOOM_DURATION_MS);
    }
  }, [position, zoom]);

  const { paneA, paneB } = panes;
  const isOverlaid = state.mode === 'highlight';
  const canFlip = isOverlaid && Boolean(paneA.page && paneB.page);
  const isAVisible = isPaneAVisible(state.mode, panes, isFlipped);

  return (
    <View style={[styles.stage, isWide && styles.wide]}>
      <View
        aria-hidden={!isAVisible}
        style={[
          isOverlaid ? styles.overlay : commonStyles.fill,
          isOverlaid && paneB.page && styles.passThrough,
          !isAVisible && styles.hidden,
        ]}
      >
        <ComparePane content={paneA} zoom={zoom} onSwipe={onSwipe} />
      </View>
      <View aria-hidden={isOverlaid && isAVisible} style={commonStyles.fill}>
        <ComparePane
          content={paneB}
          zoom={zoom}
          focus={focus}
          onSwipe={onSwipe}
          onHoldChange={canFlip ? setIsFlipped : undefined}
        />
      </View>
      {canFlip && (
        <IconButton
          icon={Repeat2}
          label={t('showVersion', {
            number: (isFlipped ? paneB : paneA).versionNumber,
          })}
          onPress={() => setIsFlipped(!isFlipped)}
          style={styles.flipButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    gap: 1,
    paddingVertical: 1,
    backgroundColor: colors.border,
  },
  wide: { flexDirection: 'row' },
  overlay: {
    position: 'absolute',
    top: 1,
    right: 0,
    bottom: 1,
    left: 0,
    zIndex: 1,
  },
  passThrough: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
  flipButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    zIndex: 2,
    backgroundColor: colors.surfaceRaised,
  },
});
