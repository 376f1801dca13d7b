import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import { entryKey, type EntryOf, type HistoryEntry, type ToolId } from '@/domain/model/history';
import type { AppThunk } from '@/store/services';
import { useAppDispatch, useServices } from '@/store/hooks';
import { type Draft, newEntry } from '@/store/newEntry';
import { useSavedEntry } from '@/store/useSavedEntry';

export interface ToolRun<Tool extends ToolId, Input> {
  start(input: Input): void;
  /** Forgets the result or failure, and any run under way. What was saved stays in History. */
  reset(): void;
  pending: boolean;
  entry?: EntryOf<Tool>;
  failure?: FailureKind;
}

/** Its identity tells two runs on the same input apart. */
interface Request<Input> {
  input: Input;
}

/** What a tool's results are paid from. */
export interface Allowance {
  /** Runs that share a name take turns, on whichever screen they began, so that nothing is spent twice. */
  name: string;
  /** Asked when a run's turn comes. If nothing is left, it ends with no result. */
  hasAnyLeft(): boolean;
  spendOn(result: Draft): void;
}

/**
 * Runs a tool and saves its result to History, unless `produce` gives an entry that is already there. However often it
 * is tapped, one result gives one entry and is paid for once, and only the latest input's answer is used.
 */
export function useToolRun<Tool extends ToolId, Input>(
  produce: (input: Input) => AppThunk<Promise<(Draft | HistoryEntry) & { tool: Tool }>>,
  allowance?: Allowance,
): ToolRun<Tool, Input> {
  const dispatch = useAppDispatch();
  const { history } = useServices();
  const underWay = useRef<Request<Input>>(null);
  const latest = useRef<{ draft: string; key: string }>(null);

  /** Returns the entry's key. */
  function save(result: Draft | HistoryEntry): string {
    if ('id' in result) return entryKey(result);
    const text = JSON.stringify(result);
    if (latest.current?.draft === text && history.peek(latest.current.key)) return latest.current.key;
    const entry = newEntry(result);
    latest.current = { draft: text, key: entryKey(entry) };
    void history.save(entry);
    allowance?.spendOn(result);
    return latest.current.key;
  }

  const mutation = useMutation({
    scope: allowance && { id: allowance.name },
    async mutationFn(request: Request<Input>) {
      const isLatest = (): boolean => underWay.current === request;
      try {
        if (!isLatest() || allowance?.hasAnyLeft() === false) return undefined;
        const result = await dispatch(produce(request.input));
        return isLatest() ? save(result) : undefined;
      } finally {
        if (isLatest()) underWay.current = null;
      }
    },
  });

  function start(input: Input): void {
    if (underWay.current && JSON.stringify(underWay.current.input) === JSON.stringify(input)) return;
    underWay.current = { input };
    mutation.mutate(underWay.current);
  }

  function reset(): void {
    underWay.current = null;
    mutation.reset();
  }

  const entry = (useSavedEntry(mutation.data) ?? undefined) as EntryOf<Tool> | undefined;
  const failure = mutation.error ? failureKindOf(mutation.error) : undefined;
  return { start, reset, pending: mutation.isPending, entry, failure };
}
