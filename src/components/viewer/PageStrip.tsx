import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { scaleSizeToFit } from '../../../core/geometry/coordinates';
import type { Page } from '../../../core/records/proofs';
import { colors, radii, spacing } from '../../../core/theme';
import AppText from '../AppText';
import StoredImage from '../StoredImage';
import Touchable from '../Touchable';

const THUMBNAIL_MAX_SIZE = { width: 48, height: 48 };
const ITEM_WIDTH = 60;

interface PageStripProps {
  pages: readonly Page[];
  pageIndex: number;
  onSelect: (pageIndex: number) => void;
  /** Drawn beside the page's number. */
  renderIndicator: (page: Page) => ReactNode;
  /** The indicator's meaning, for screen readers. */
  describePage?: (page: Page) => string | null;
}

export default function PageStrip({
  pages,
  pageIndex,
  onSelect,
  renderIndicator,
  describePage,
}: PageStripProps): ReactElement {
  const { t } = useTranslation('viewer');
  const listRef = useRef<FlatList<Page>>(null);
  const [stripWidth, setStripWidth] = useState(0);

  useEffect(() => {
    if (stripWidth > 0) {
      listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
    }
  }, [pageIndex, stripWidth]);

  function getPageLabel(page: Page): string {
    const position = t('pages.position', {
      number: page.index + 1,
      total: pages.length,
    });
    return [position, describePage?.(page)].filter(Boolean).join(', ');
  }

  return (
    <FlatList
      ref={listRef}
      role="tablist"
      aria-label={t('pages.label')}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={pages}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: index * ITEM_WIDTH,
      })}
      onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: page }) => (
        <Touchable
          role="tab"
          aria-label={getPageLabel(page)}
          aria-selected={page.index === pageIndex}
          onPress={() => onSelect(page.index)}
          style={[styles.item, page.index === pageIndex && styles.selected]}
        >
          <View style={styles.thumbnail}>
            <StoredImage
              imageKey={page.thumbnailKey}
              hasTransparency={page.hasTransparency}
              style={scaleSizeToFit(page, THUMBNAIL_MAX_SIZE)}
            />
          </View>
          <View style={styles.caption}>
            <AppText
              variant="caption"
              color={page.index === pageIndex ? 'text' : 'textSecondary'}
            >
              {page.index + 1}
            </AppText>
            {renderIndicator(page)}
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginVertical: 6 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  item: {
    width: ITEM_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.border },
  thumbnail: { height: THUMBNAIL_MAX_SIZE.height, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
