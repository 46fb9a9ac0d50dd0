import { isEqual } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { PixelRatio } from 'react-native';
import {
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TileAddress } from '../../../core/geometry/tileGrid';
import type { Rect, Size } from '../../../core/geometry/types';
import { getVisibleTiles } from '../../../core/geometry/visibleTiles';
import type { PageDimensions } from '../../../core/records/proofs';

const DEBOUNCE_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };

/** Debounces `frame` on the UI thread, and renders only if the set of tiles has changed. */
export function useVisibleTiles(
  page: PageDimensions,
  frame: DerivedValue<Rect>,
  viewport: Size,
): TileAddress[] {
  const [tiles, setTiles] = useState<TileAddress[]>([]);
  const debounceProgress = useSharedValue(0);

  const updateTiles = useCallback(
    (settledFrame: Rect) => {
      const visibleTiles = getVisibleTiles(
        page,
        settledFrame,
        viewport,
        PixelRatio.get(),
      );
      setTiles(current =>
        isEqual(current, visibleTiles) ? current : visibleTiles,
      );
    },
    [page, viewport],
  );

  useAnimatedReaction(
    () => frame.get(),
    currentFrame => {
      debounceProgress.set(0);
      debounceProgress.set(
        withTiming(1, DEBOUNCE_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(updateTiles, currentFrame);
          }
        }),
      );
    },
  );

  return tiles;
}
