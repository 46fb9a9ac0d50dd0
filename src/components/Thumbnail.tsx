import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FileImage from 'lucide-react-native/icons/file-image';
import { colors } from '../../core/theme';
import StoredImage from './StoredImage';

interface ThumbnailProps {
  imageKey: string | null;
  size: number;
  label?: string;
}

/** Fits a page of unknown proportions into a square. */
export default function Thumbnail({
  imageKey,
  size,
  label,
}: ThumbnailProps): ReactElement {
  const square = { width: size, height: size };

  if (imageKey === null) {
    return (
      <View style={[styles.placeholder, square]}>
        <FileImage
          size={size / 3}
          strokeWidth={1.25}
          color={colors.textSecondary}
        />
      </View>
    );
  }
  return (
    <StoredImage
      imageKey={imageKey}
      label={label}
      // The renderer encodes only transparent pages as PNG.
      hasTransparency={imageKey.endsWith('.png')}
      resizeMethod="resize"
      style={square}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
});
