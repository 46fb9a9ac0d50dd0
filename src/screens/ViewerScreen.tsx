import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton';
import QueryFallback from '../components/QueryFallback';
import ViewerFrame from '../components/viewer/ViewerFrame';
import ViewerLayout from '../components/viewer/ViewerLayout';
import { useFile, usePages, useVersions } from '../hooks/useProof';
import type { ScreenProps } from '../navigation/types';

export default function ViewerScreen({
  navigation,
  route,
}: ScreenProps<'Viewer'>): ReactElement {
  const { fileId, versionId, pageIndex, threadId } = route.params;
  const { t } = useTranslation('viewer');
  const [areMarksHidden, setAreMarksHidden] = useState(false);
  const fileQuery = useFile(fileId);
  const versionsQuery = useVersions(fileId);
  const pagesQuery = usePages(versionId);

  const file = fileQuery.data;
  const pages = pagesQuery.data ?? [];
  const readyVersions = (versionsQuery.data ?? []).filter(
    ({ renderState }) => renderState === 'ready',
  );
  const version = readyVersions.find(({ id }) => id === versionId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: file?.name ?? '',
      // From iOS 26, a swipe anywhere goes back by default, which conflicts with panning.
      fullScreenGestureEnabled: false,
      headerRight: () => (
        <IconButton
          icon={areMarksHidden ? EyeOff : Eye}
          label={areMarksHidden ? t('marks.show') : t('marks.hide')}
          color={areMarksHidden ? 'accent' : 'text'}
          onPress={() => setAreMarksHidden(!areMarksHidden)}
        />
      ),
    });
  }, [navigation, file?.name, areMarksHidden, t]);

  if (!file || !version || pages.length === 0) {
    return <QueryFallback queries={[fileQuery, versionsQuery, pagesQuery]} />;
  }
  return (
    <ViewerFrame file={file} version={version}>
      <ViewerLayout
        key={`${versionId}/${threadId}`}
        versions={readyVersions}
        pages={pages}
        initialLocation={{ pageIndex, threadId }}
        areMarksHidden={areMarksHidden}
        onSelectVersion={(selectedVersionId, currentPageIndex) =>
          navigation.setParams({
            versionId: selectedVersionId,
            pageIndex: currentPageIndex,
            threadId: undefined,
          })
        }
      />
    </ViewerFrame>
  );
}
