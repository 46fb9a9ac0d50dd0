import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getTileBounds } from '../../../../core/geometry/tileGrid';
import {
  getTileId,
  getTilesRect,
} from '../../../../core/geometry/visibleTiles';
import { useDetailTiles } from '../../../hooks/viewer/useDetailTiles';
import { useVisibleTiles } from '../../../hooks/viewer/useVisibleTiles';
import { useDisplayedPage } from './PageContext';
import PageLayer from './PageLayer';
import TransparencyBackdrop from './TransparencyBackdrop';

export default function DetailTiles(): ReactElement {
  const { page, frame, viewport } = useDisplayedPage();
  const tiles = useDetailTiles(page, useVisibleTiles(page, frame, viewport));

  return (
    <>
      {/* The base image would show through transparent tiles and alter their colors. */}
      {page.hasTransparency && tiles.length > 0 && (
        <TransparencyBackdrop rect={getTilesRect(page, tiles)} />
      )}
      {tiles.map(tile => {
        const { w, h } = getTileBounds(page, tile);
        return (
          <PageLayer
            key={getTileId(tile)}
            rect={getTilesRect(page, [tile])}
            size={{ width: w, height: h }}
          >
            <Image
              testID="detail-tile"
              source={{ uri: tile.uri }}
              resizeMode="stretch"
              resizeMethod="none"
              fadeDuration={0}
              accessibilityIgnoresInvertColors
              style={StyleSheet.absoluteFill}
            />
          </PageLayer>
        );
      })}
    </>
  );
}
