import {
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Rect } from '../../../core/geometry/types';
import type { ReviewPage } from '../../../core/records/review';
import type { CameraStore } from './cameraStore';
import { PageFrame } from './PageFrame';
import { useViewportInput } from './useViewportInput';
import { Viewport } from './Viewport';
import { ViewportContext } from './viewportContext';
import './zoom.css';

interface ZoomablePageProps {
  page: ReviewPage;
  cameraStore: CameraStore;
  label: string;
  /** A normalized rectangle; the camera zooms to it whenever its identity changes. */
  focusRect?: Rect | null;
  /** Leaves pointer input to a child that draws. */
  isDrawing?: boolean;
  onTurnPage?: (offset: number) => void;
  /** Stationary elements above the page, such as ZoomControls. */
  controls?: ReactNode;
  /** Overlays in a box that is resized with the page: position them in percent. */
  children?: ReactNode;
}

export function ZoomablePage({
  page,
  cameraStore,
  label,
  focusRect,
  isDrawing = false,
  onTurnPage,
  controls,
  children,
}: ZoomablePageProps): ReactNode {
  const { t } = useTranslation('reviewer');
  const instructionsId = useId();
  const [element, setElement] = useState<HTMLElement | null>(null);
  const viewport = useMemo(
    () => element && new Viewport(element, page, cameraStore),
    [element, page, cameraStore],
  );

  useLayoutEffect(() => viewport?.connect(), [viewport]);
  useViewportInput(viewport, isDrawing, onTurnPage);
  useEffect(() => {
    if (focusRect) {
      viewport?.zoomToRect(focusRect);
    }
  }, [viewport, focusRect]);

  return (
    <div className="zoomable-page">
      <ViewportContext value={viewport}>
        <div
          ref={setElement}
          className="viewport"
          role="application"
          aria-label={label}
          aria-describedby={instructionsId}
          tabIndex={0}
          data-drawing={isDrawing}
        >
          {viewport && (
            <PageFrame key={page.id} page={page}>
              {children}
            </PageFrame>
          )}
        </div>
        <p id={instructionsId} className="keyboard-instructions">
          {t(isDrawing ? 'keyboard.draw' : 'keyboard.navigate')}
        </p>
        {viewport && controls}
      </ViewportContext>
    </div>
  );
}
