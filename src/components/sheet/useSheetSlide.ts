import { useEffect, useMemo, useState } from 'react';
import { Animated, type GestureResponderHandlers, PanResponder, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useReducedMotion } from '@/theme/useReducedMotion';

const RISE = 48;
const DRAG_TO_CLOSE = 90;

function settle(offset: Animated.Value): void {
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
}

/** How far a sheet is below its place, as it rises or is dragged away, and the props for its handle. */
export function useSheetSlide(onDraggedAway: () => void): [Animated.Value, GestureResponderHandlers] {
  const start = useReducedMotion() ? 0 : RISE;
  const [offset] = useState(() => new Animated.Value(start));
  useEffect(() => settle(offset), [offset]);

  const close = useLatestCallback(onDraggedAway);
  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          // Also when it is dragged away: a sheet within a sheet leaves its parent in its place.
          settle(offset);
          if (dy > DRAG_TO_CLOSE) close();
        },
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, close],
  );
  return [offset, drag.panHandlers];
}
