import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { Size } from '../../../../core/geometry/types';
import type { MarkKind, MarkShape } from '../../../../core/records/feedback';
import type { Page } from '../../../../core/records/proofs';
import { useDrawingGesture } from '../../../hooks/viewer/useDrawingGesture';
import {
  usePageFrame,
  type PageFocus,
} from '../../../hooks/viewer/usePageFrame';
import { useZoom, type Zoom } from '../../../hooks/viewer/useZoom';
import { useZoomGestures } from '../../../hooks/viewer/useZoomGestures';
import { createWheelProps } from './createWheelProps';
import FitButton from './FitButton';
import { PageContext } from './PageContext';
import StrokePreview from './StrokePreview';

const HOLD_DURATION_MS = 250;

export interface PageViewportProps extends PropsWithChildren {
  page: Page;
  viewport: Size;
  /** Shared zoom state. Without it, each page starts fitted. */
  zoom?: Zoom;
  focus?: PageFocus | null;
  /** While set, one finger draws and two fingers pan. */
  drawing?: {
    tool: MarkKind;
    color: string;
    onDraw: (shape: MarkShape) => void;
  } | null;
  /** A horizontal swipe on a fitted page: 1 for the next page, -1 for the previous. */
  onSwipe?: (pageOffset: number) => void;
  onHoldChange?: (isHeld: boolean) => void;
}

export default function PageViewport({
  page,
  viewport,
  zoom: sharedZoom,
  focus = null,
  drawing = null,
  onSwipe,
  onHoldChange,
  children,
}: PageViewportProps): ReactElement {
  const ownZoom = useZoom();
  const zoom = sharedZoom ?? ownZoom;
  const { width, height, detailWidth } = page;
  const layout = useMemo(
    () => ({ viewport, page: { width, height, detailWidth } }),
    [viewport, width, height, detailWidth],
  );
  const frame = usePageFrame(zoom, layout, focus);
  const displayedPage = useMemo(
    () => ({ page, viewport, frame }),
    [page, viewport, frame],
  );

  const zoomGestures = useZoomGestures({
    zoom,
    layout,
    isDrawing: drawing !== null,
    onSwipe,
  });
  const { gesture: drawingGesture, strokePoints } = useDrawingGesture(
    frame,
    drawing?.tool ?? null,
    drawing?.onDraw,
  );
  const holdGesture = useLongPressGesture({
    testID: 'page-hold',
    enabled: onHoldChange !== undefined,
    minDuration: HOLD_DURATION_MS,
    runOnJS: true,
    onActivate: () => onHoldChange?.(true),
    onDeactivate: () => onHoldChange?.(false),
  });
  const gesture = useSimultaneousGestures(
    zoomGestures,
    drawingGesture,
    holdGesture,
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...createWheelProps(zoom, layout)}
        >
          <PageContext value={displayedPage}>
            {children}
            {drawing && (
              <StrokePreview
                tool={drawing.tool}
                color={drawing.color}
                strokePoints={strokePoints}
              />
            )}
          </PageContext>
        </View>
      </GestureDetector>
      {!sharedZoom && <FitButton zoom={zoom} />}
    </>
  );
}
