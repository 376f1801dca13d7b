import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Long enough for a lifted finger's tap to land. */
const RELEASE_MS = 400;

/** Whether a finger came down on the list while it could change, and is still there, and the props that tell. */
export function useTouchHold(canChange: boolean): [boolean, ScrollViewProps] {
  const [isHeld, setHeld] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function hold(): void {
    clearTimeout(timer.current);
    if (canChange) setHeld(true);
  }
  function release(): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(false), RELEASE_MS);
  }

  return [
    isHeld,
    {
      onTouchStart: hold,
      onPointerDown: hold,
      onScrollBeginDrag: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerUp: release,
      onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && release(),
      onScrollEndDrag: release,
    },
  ];
}

export function useValueBeforeHold<T>(value: T, isHeld: boolean): T {
  const [atChange, setAtChange] = useState({ value, isHeld });
  if (atChange.isHeld !== isHeld) setAtChange({ value, isHeld });
  return isHeld ? atChange.value : value;
}

/**
 * The sorted phrases, except that while `frozen` they keep the order last shown, with newcomers at the end.
 * A change of `request` is the creator asking for a new order, and is obeyed at once.
 */
export function useSteadyOrder(
  sorted: readonly string[],
  frozen: boolean,
  request: string,
): readonly string[] {
  const [shown, setShown] = useState({ order: sorted, request });
  const order =
    frozen && shown.request === request
      ? [...new Set([...shown.order.filter((phrase) => sorted.includes(phrase)), ...sorted])]
      : sorted;
  if (shown.request !== request || shown.order.join('\n') !== order.join('\n')) setShown({ order, request });
  return order;
}
