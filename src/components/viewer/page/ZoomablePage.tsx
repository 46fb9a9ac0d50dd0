import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../../../core/geometry/types';
import { useStoredImage } from '../../../hooks/useStoredImage';
import QueryFallback from '../../QueryFallback';
import BaseImage from './BaseImage';
import DetailTiles from './DetailTiles';
import PageViewport, { type PageViewportProps } from './PageViewport';

/** Fills its parent. Children are drawn over the page: see `PageLayer` and `PageOverlay`. */
export default function ZoomablePage({
  children,
  ...props
}: Omit<PageViewportProps, 'viewport'>): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  const image = useStoredImage(props.page.imageKey);
  const isLoading = image.data === undefined;
  const isUnavailable = isLoading && (image.isError || image.isPaused);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setViewport({ width, height });
  }

  return (
    <View
      testID="page-viewport"
      onLayout={handleLayout}
      style={styles.viewport}
    >
      {isUnavailable && <QueryFallback queries={[image]} />}
      {viewport && !isUnavailable && (
        <PageViewport key={props.page.id} viewport={viewport} {...props}>
          <BaseImage isLoading={isLoading} />
          <DetailTiles />
          {children}
        </PageViewport>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
