import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../../core/records/proofs';
import { colors } from '../../../core/theme';
import { filterThreads } from '../../../core/threads/threads';
import type { ViewerState } from '../../hooks/viewer/useViewerState';
import PageStrip from './PageStrip';

interface ViewerPageStripProps {
  pages: readonly Page[];
  viewer: ViewerState;
}

/** Indicates the pages that have open threads. */
export default function ViewerPageStrip({
  pages,
  viewer,
}: ViewerPageStripProps): ReactElement {
  const { t } = useTranslation('viewer');
  const markedPageIndexes = new Set(
    filterThreads(viewer.threads, 'open').map(thread => thread.mark?.pageIndex),
  );

  return (
    <PageStrip
      pages={pages}
      pageIndex={viewer.pageIndex}
      onSelect={viewer.showPage}
      renderIndicator={({ index }) =>
        markedPageIndexes.has(index) && <View style={styles.indicator} />
      }
      describePage={({ index }) =>
        markedPageIndexes.has(index) ? t('pages.hasOpenThreads') : null
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
});
