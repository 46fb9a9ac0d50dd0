import { Maximize, Minus, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/Button';
import { ZOOM_STEP } from './Viewport';
import { useViewport } from './viewportContext';

export function ZoomControls(): ReactNode {
  const { t } = useTranslation('viewer');
  const viewport = useViewport();
  return (
    <div className="zoom-controls floating">
      <IconButton
        icon={Minus}
        label={t('zoom.out')}
        onClick={() => viewport.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon={Maximize}
        label={t('zoom.fit')}
        onClick={() => viewport.zoomToFit()}
      />
      <IconButton
        icon={Plus}
        label={t('zoom.in')}
        onClick={() => viewport.zoomBy(ZOOM_STEP)}
      />
    </div>
  );
}
