import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../core/theme';
import { useStoredImage } from '../hooks/useStoredImage';
import Checkerboard from './Checkerboard';
import { ICON_SIZE } from './commonStyles';

interface StoredImageProps extends Pick<
  ImageProps,
  'resizeMode' | 'resizeMethod' | 'onLoad' | 'tintColor'
> {
  imageKey: string | null;
  signedUrl?: string;
  /** Read by screen readers. Omit it for a decorative image. */
  label?: string;
  hasTransparency?: boolean;
  /** Must determine the size. */
  style?: StyleProp<ViewStyle>;
}

interface LoadFailure {
  imageKey: string | null;
  /** Identifies the query result that could not be displayed. */
  dataUpdatedAt: number;
}

export default function StoredImage({
  imageKey,
  signedUrl,
  label,
  hasTransparency = false,
  style,
  ...imageProps
}: StoredImageProps): ReactElement {
  const { t } = useTranslation('app');
  const {
    data: uri,
    isError,
    isPaused,
    dataUpdatedAt,
    refetch,
  } = useStoredImage(imageKey, signedUrl);
  const [failure, setFailure] = useState<LoadFailure | null>(null);
  const hasFailedBefore = failure?.imageKey === imageKey;
  const isUnavailable =
    uri === undefined
      ? isError || isPaused
      : hasFailedBefore && failure.dataUpdatedAt === dataUpdatedAt;

  // The system may have purged the file, so the first failure downloads it again.
  function handleLoadError(): void {
    setFailure({ imageKey, dataUpdatedAt });
    if (!hasFailedBefore) {
      void refetch();
    }
  }

  if (isUnavailable) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('states.imageUnavailable')}
        style={[styles.placeholder, style]}
      >
        <ImageOff size={ICON_SIZE} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <View style={style}>
      {uri !== undefined && hasTransparency && <Checkerboard />}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode="contain"
          // Android otherwise downsamples local files to the view's size, which blurs on zoom.
          resizeMethod="none"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={handleLoadError}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
