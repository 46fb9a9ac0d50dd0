import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MASK_OPACITY, type PaneContent } from '../../../core/compare/panes';
import type { Rect } from '../../../core/geometry/types';
import type { ReviewPage } from '../../../core/records/review';
import { useImageUrl } from '../api/useImageUrl';
import type { CameraStore } from '../zoom/cameraStore';
import { ZoomablePage } from '../zoom/ZoomablePage';
import { ZoomControls } from '../zoom/ZoomControls';
import { RegionOutline } from './RegionOutline';

interface ComparePaneProps extends ComponentProps<'div'> {
  pane: PaneContent<ReviewPage>;
  cameraStore: CameraStore;
  focusRect: Rect | null;
  onTurnPage: (offset: number) => void;
}

export function ComparePane({
  pane,
  cameraStore,
  focusRect,
  onTurnPage,
  ...elementProps
}: ComparePaneProps): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const maskUrl = useImageUrl(pane.maskKey);
  const versionLabel = t('common:version', { number: pane.versionNumber });

  return (
    <div className="compare-pane" {...elementProps}>
      {pane.page ? (
        <ZoomablePage
          page={pane.page}
          label={versionLabel}
          cameraStore={cameraStore}
          focusRect={focusRect}
          onTurnPage={onTurnPage}
          controls={<ZoomControls />}
        >
          {maskUrl && (
            <img
              key={pane.maskKey}
              className="image-layer"
              src={maskUrl}
              alt={t('mask')}
              style={{ opacity: MASK_OPACITY }}
            />
          )}
          {pane.regions.map(region => (
            <RegionOutline key={region.number} {...region} />
          ))}
        </ZoomablePage>
      ) : (
        <p className="secondary-text">
          {t('missingPage', { number: pane.versionNumber })}
        </p>
      )}
      <p className="compare-pane-label">{versionLabel}</p>
    </div>
  );
}
