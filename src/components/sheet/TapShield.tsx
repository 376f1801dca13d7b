// A sheet comes or goes between the two taps of a double tap, and the second must not act on what it then finds.
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { TARGET } from '@/theme/measures';

const SHIELD_MS = 300;

/** Takes the taps on an area for a moment after it appears. */
export function TapShield({ area = StyleSheet.absoluteFill }: { area?: ViewStyle }): ReactElement | null {
  const [lowered, setLowered] = useState<ViewStyle>();
  useEffect(() => {
    const timer = setTimeout(() => setLowered(area), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [area]);
  // A phone drops a view that draws nothing, unless told to keep it.
  return lowered === area ? null : <View collapsable={false} style={area} />;
}

const RaiseContext = createContext<(area: ViewStyle | undefined) => void>(() => undefined);

/** It must fill the window, since taps are placed by the window's coordinates. */
export function TapShieldHost({ children }: { children: ReactNode }): ReactElement {
  const [area, setArea] = useState<ViewStyle>();
  return (
    <RaiseContext value={setArea}>
      {children}
      {area && <TapShield area={area} />}
    </RaiseContext>
  );
}

/** Props for a view whose last tap is shielded once the view is removed. */
export function useShieldAfterClosing(): ViewProps {
  const raise = use(RaiseContext);
  const lastTap = useRef<ViewStyle>(undefined);
  useEffect(() => () => raise(lastTap.current), [raise]);
  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      const [left, top] = [pageX - TARGET / 2, pageY - TARGET / 2];
      lastTap.current = { position: 'absolute', left, top, width: TARGET, height: TARGET };
      return false;
    },
  };
}
