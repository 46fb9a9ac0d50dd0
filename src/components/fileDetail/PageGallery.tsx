import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Page } from '../../../core/records/proofs';
import { MAX_CONTENT_WIDTH, spacing } from '../../../core/theme';
import AppText from '../AppText';
import Card from '../Card';
import PageButton from './PageButton';

const THUMBNAIL_MAX_SIZE = { width: 112, height: 64 };
const COVER_HEIGHT_FRACTION = 0.36;
const MIN_COVER_HEIGHT = 200;
/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;

interface PageGalleryProps {
  /** Must not be empty. */
  pages: Page[];
}

/** The first page at large size, above thumbnails of every page. */
export default function PageGallery({ pages }: PageGalleryProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [firstPage] = pages;
  const hasThumbnails = pages.length > 1;
  const columnWidth = Math.min(
    window.width - insets.left - insets.right,
    MAX_CONTENT_WIDTH,
  );
  const coverMaxSize = {
    width: columnWidth - HORIZONTAL_PADDING,
    height: Math.max(window.height * COVER_HEIGHT_FRACTION, MIN_COVER_HEIGHT),
  };

  return (
    <Card style={styles.card}>
      <PageButton
        page={firstPage}
        imageKey={firstPage.imageKey}
        maxSize={coverMaxSize}
        isDuplicate={hasThumbnails}
      />
      {hasThumbnails && (
        <FlatList
          horizontal
          data={pages}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.thumbnails}
          renderItem={({ item: page }) => (
            <View style={styles.thumbnail}>
              <PageButton
                page={page}
                imageKey={page.thumbnailKey}
                maxSize={THUMBNAIL_MAX_SIZE}
              />
              <AppText
                aria-hidden
                variant="caption"
                color="textSecondary"
                align="center"
              >
                {page.index + 1}
              </AppText>
            </View>
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: 0 },
  thumbnails: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: { justifyContent: 'flex-end', gap: spacing.xs },
});
