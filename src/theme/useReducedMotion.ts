import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Shared, so that something that appears already knows the answer that the navigator asked for at start-up.
let isReduced = false;

function watch(onChange: () => void): () => void {
  const note = (value: boolean): void => {
    isReduced = value;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(watch, () => isReduced);
}
