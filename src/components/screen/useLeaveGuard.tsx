import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useAppNavigation } from '@/navigation/hooks';

import { ConfirmSheet } from '../sheet/ConfirmSheet';

/** Asks before a screen with unsaved typing is left. Render what it returns. */
export function useLeaveGuard(hasUnsavedText: boolean): ReactElement | null {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        danger
        title="Discard what you typed?"
        message="It has not been saved to History yet."
        confirm={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
