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
    refetch,
  } = useStoredImage(imageKey, signedUrl);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isUnavailable =
    uri === undefined ? isError || isPaused : uri === failedUri;

  function handleLoadError(): void {
    if (failedUri === null) {
      void refetch();
    }
    setFailedUri(uri ?? null);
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
