import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scaleSizeToFit } from '../../../core/geometry/coordinates';
import type { Size } from '../../../core/geometry/types';
import type { Page } from '../../../core/records/proofs';
import { colors, MIN_TOUCH_TARGET } from '../../../core/theme';
import StoredImage from '../StoredImage';
import Touchable from '../Touchable';

interface PageButtonProps {
  page: Page;
  imageKey: string;
  maxSize: Size;
  /** Another button opens the same page, so screen readers skip this one. */
  isDuplicate?: boolean;
}

/** Opens the page in the Viewer. */
export default function PageButton({
  page,
  imageKey,
  maxSize,
  isDuplicate = false,
}: PageButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileId, versionId, index: pageIndex } = page;

  return (
    <Touchable
      aria-label={t('page', { number: pageIndex + 1 })}
      aria-hidden={isDuplicate}
      tabIndex={isDuplicate ? -1 : 0}
      onPress={() =>
        navigation.navigate('Viewer', { fileId, versionId, pageIndex })
      }
      style={styles.button}
    >
      <StoredImage
        imageKey={imageKey}
        hasTransparency={page.hasTransparency}
        resizeMethod="resize"
        style={[styles.image, scaleSizeToFit(page, maxSize)]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { backgroundColor: colors.surfaceRaised },
});
