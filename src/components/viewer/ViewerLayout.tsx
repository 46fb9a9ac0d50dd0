import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Page, Version } from '../../../core/records/proofs';
import { colors } from '../../../core/theme';
import { useDraftMark, useToolReset } from '../../hooks/viewer/useDraft';
import { useIsKeyboardVisible } from '../../hooks/viewer/useIsKeyboardVisible';
import { usePagePreloading } from '../../hooks/viewer/usePagePreloading';
import {
  useViewerState,
  type InitialLocation,
} from '../../hooks/viewer/useViewerState';
import AnnotatedPage from './AnnotatedPage';
import CommentsButton from './CommentsButton';
import PageStepper from './PageStepper';
import NewThreadComposer from './threads/NewThreadComposer';
import ThreadPanel from './threads/ThreadPanel';
import ThreadSheet from './threads/ThreadSheet';
import Toolbar from './Toolbar';
import VersionBar from './VersionBar';
import ViewerPageStrip from './ViewerPageStrip';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 640;
const MIN_PAGE_STRIP_WINDOW_HEIGHT = 520;
const MIN_PAGE_AREA_HEIGHT = 72;

interface ViewerLayoutProps {
  versions: readonly Version[];
  /** Must not be empty. */
  pages: readonly Page[];
  initialLocation: InitialLocation;
  areMarksHidden: boolean;
  onSelectVersion: (versionId: string, pageIndex: number) => void;
}

export default function ViewerLayout({
  versions,
  pages,
  initialLocation,
  areMarksHidden,
  onSelectVersion,
}: ViewerLayoutProps): ReactElement {
  const window = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasDraftMark = useDraftMark() !== null;
  const viewer = useViewerState(pages.length, initialLocation);
  usePagePreloading(pages, viewer.pageIndex);
  useToolReset();

  const isWide = window.width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const isShort = window.height < MIN_PAGE_STRIP_WINDOW_HEIGHT;
  const isSheetOpen = !isWide && viewer.isPanelOpen;
  const isComposing = !isWide && !isSheetOpen && hasDraftMark;
  const hasPageControls =
    pages.length > 1 && !isSheetOpen && !isComposing && !isKeyboardVisible;

  const versionBar = (
    <VersionBar
      versions={versions}
      isHidden={isKeyboardVisible}
      onSelect={versionId => onSelectVersion(versionId, viewer.pageIndex)}
    />
  );

  return (
    <View style={[styles.layout, isWide && styles.wideLayout]}>
      <View style={styles.pageArea}>
        {!isWide && versionBar}
        <AnnotatedPage
          page={pages[viewer.pageIndex]}
          viewer={viewer}
          areMarksHidden={areMarksHidden}
        />
        {hasPageControls && !isShort && (
          <ViewerPageStrip pages={pages} viewer={viewer} />
        )}
        {!isSheetOpen && (
          <Toolbar>
            {hasPageControls && isShort && (
              <PageStepper
                pageIndex={viewer.pageIndex}
                pageCount={pages.length}
                onChange={viewer.showPage}
              />
            )}
            {!isWide && <CommentsButton viewer={viewer} />}
          </Toolbar>
        )}
      </View>
      {isComposing && <NewThreadComposer onSend={viewer.showThread} />}
      {isSheetOpen && (
        <ThreadSheet onClose={viewer.closePanel}>
          <ThreadPanel viewer={viewer} onClose={viewer.closePanel} />
        </ThreadSheet>
      )}
      {isWide && (
        <View style={styles.sidePanel}>
          {versionBar}
          <ThreadPanel viewer={viewer} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  wideLayout: { flexDirection: 'row' },
  pageArea: { flex: 1, minHeight: MIN_PAGE_AREA_HEIGHT },
  sidePanel: {
    width: '40%',
    minWidth: 300,
    maxWidth: 380,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
