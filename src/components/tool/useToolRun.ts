import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import { entryKey, type EntryOf, type ToolId } from '@/domain/model/history';
import type { AppThunk } from '@/store/services';
import { useAppDispatch, useServices } from '@/store/hooks';
import { type Draft, newEntry } from '@/store/newEntry';
import { useSavedEntry } from '@/store/useSavedEntry';

export interface ToolRun<Tool extends ToolId, Input> {
  start(input: Input): void;
  pending: boolean;
  entry?: EntryOf<Tool>;
  failure?: FailureKind;
}

/** Its identity tells two runs on the same input apart. */
interface Request<Input> {
  input: Input;
}

/**
 * Runs a tool and saves its result to History. However often it is tapped, one result gives one entry
 * and one call of `onNewEntry`, and only the latest input's answer is used.
 */
export function useToolRun<Tool extends ToolId, Input>(
  produce: (input: Input) => AppThunk<Promise<Draft & { tool: Tool }>>,
  onNewEntry?: () => void,
): ToolRun<Tool, Input> {
  const dispatch = useAppDispatch();
  const { history } = useServices();
  const underWay = useRef<Request<Input>>(null);
  const latest = useRef<{ draft: string; key: string }>(null);

  /** Returns the entry's key. */
  function save(draft: Draft): string {
    const text = JSON.stringify(draft);
    if (latest.current?.draft === text && history.peek(latest.current.key)) return latest.current.key;
    const entry = newEntry(draft);
    latest.current = { draft: text, key: entryKey(entry) };
    void history.save(entry);
    onNewEntry?.();
    return latest.current.key;
  }

  const {
    mutate,
    isPending,
    data: key,
    error,
  } = useMutation({
    async mutationFn(request: Request<Input>) {
      const isLatest = (): boolean => underWay.current === request;
      try {
        const draft = await dispatch(produce(request.input));
        return isLatest() ? save(draft) : undefined;
      } finally {
        if (isLatest()) underWay.current = null;
      }
    },
  });

  function start(input: Input): void {
    if (underWay.current && JSON.stringify(underWay.current.input) === JSON.stringify(input)) return;
    underWay.current = { input };
    mutate(underWay.current);
  }

  const entry = (useSavedEntry(key) ?? undefined) as EntryOf<Tool> | undefined;
  return { start, pending: isPending, entry, failure: error ? failureKindOf(error) : undefined };
}
