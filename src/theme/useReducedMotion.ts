import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Filled once, above the screens, so that something that appears knows the answer from its first frame. */
export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

export function useSystemReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
