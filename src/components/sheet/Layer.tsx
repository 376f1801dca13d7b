import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useReducer,
} from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';

import { Toasts } from '../ui/Toast';

/** iOS drops a modal that appears while another is leaving, and a removed `Modal` never says when it has left. */
const NEEDS_PAUSE = Platform.OS === 'ios';
const PAUSE_MS = 150;

interface Turns {
  /** The modals that want to show, of which the last does. */
  ids: string[];
  isPaused: boolean;
}

type Change = { type: 'opened' | 'closed'; id: string } | { type: 'pauseEnded' };

function nextTurns({ ids, isPaused }: Turns, change: Change): Turns {
  switch (change.type) {
    case 'opened':
      return { ids: [...ids, change.id], isPaused: isPaused || (NEEDS_PAUSE && ids.length > 0) };
    case 'closed':
      return {
        ids: ids.filter((id) => id !== change.id),
        isPaused: isPaused || (NEEDS_PAUSE && ids.at(-1) === change.id),
      };
    case 'pauseEnded':
      return { ids, isPaused: false };
  }
}

const LayerContext = createContext<{ shownId?: string; report: Dispatch<Change> }>({
  report: () => undefined,
});

/** A surface that modals open over, one at a time. While none covers it, it draws the toasts. */
export function Layer({ toastLift, children }: { toastLift: number; children: ReactNode }): ReactElement {
  const [{ ids, isPaused }, report] = useReducer(nextTurns, { ids: [], isPaused: false });
  const shownId = isPaused ? undefined : ids.at(-1);
  const value = useMemo(() => ({ shownId, report }), [shownId]);

  useEffect(() => {
    if (!isPaused) return;
    const timer = setTimeout(() => report({ type: 'pauseEnded' }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  return (
    <LayerContext value={value}>
      {children}
      {!shownId && <Toasts lift={toastLift} />}
    </LayerContext>
  );
}

/** A full-window `Modal` that takes its turn over the nearest layer. */
export function LayerModal(props: ModalProps): ReactElement | null {
  const id = useId();
  const { shownId, report } = use(LayerContext);
  useLayoutEffect(() => {
    report({ type: 'opened', id });
    return () => report({ type: 'closed', id });
  }, [id, report]);
  return shownId === id ? <Modal statusBarTranslucent navigationBarTranslucent {...props} /> : null;
}
