import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** Asked afresh whenever something that moves appears. Until the first answer, nothing moves. */
export function useReducedMotion(): boolean {
  return (
    useQuery({ queryKey: ['reducedMotion'], queryFn: () => AccessibilityInfo.isReduceMotionEnabled() })
      .data ?? true
  );
}
