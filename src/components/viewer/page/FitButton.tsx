import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { FIT_CAMERA } from '../../../../core/geometry/camera';
import { isZoomedIn } from '../../../../core/geometry/cameraGestures';
import { colors, spacing } from '../../../../core/theme';
import { ZOOM_DURATION_MS, type Zoom } from '../../../hooks/viewer/useZoom';
import IconButton from '../../IconButton';

interface FitButtonProps {
  zoom: Zoom;
}

export default function FitButton({
  zoom,
}: FitButtonProps): ReactElement | null {
  const { t } = useTranslation('viewer');
  const { camera, animateCamera } = zoom;
  const [isVisible, setIsVisible] = useState(false);

  useAnimatedReaction(
    () => isZoomedIn(camera.get()),
    (isZoomed, wasZoomed) => {
      if (isZoomed !== wasZoomed) {
        scheduleOnRN(setIsVisible, isZoomed);
      }
    },
  );

  if (!isVisible) {
    return null;
  }
  return (
    <IconButton
      icon={Minimize2}
      label={t('zoom.fit')}
      onPress={() => scheduleOnUI(animateCamera, FIT_CAMERA, ZOOM_DURATION_MS)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.scrim,
  },
});
