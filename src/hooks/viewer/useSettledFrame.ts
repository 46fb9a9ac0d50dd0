import { useState } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rect } from '../../../core/geometry/types';

const DEBOUNCE_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };

/** Debounces `frame` on the UI thread, so a gesture causes one render when it ends. */
export function useSettledFrame(frame: DerivedValue<Rect>): Rect | null {
  const [settledFrame, setSettledFrame] = useState<Rect | null>(null);
  const debounceProgress = useSharedValue(0);

  useAnimatedReaction(
    () => frame.get(),
    currentFrame => {
      debounceProgress.set(0);
      debounceProgress.set(
        withTiming(1, DEBOUNCE_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(setSettledFrame, currentFrame);
          }
        }),
      );
    },
  );

  return settledFrame;
}
