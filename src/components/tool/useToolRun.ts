import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import { entryKey, type EntryOf, type HistoryEntry, type ToolId } from '@/domain/model/history';
import type { AppThunk } from '@/store/services';
import { useAppDispatch, useServices } from '@/store/hooks';
import { type Draft, newEntry } from '@/store/newEntry';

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
  const latest = useRef<{ draft: string; entry: HistoryEntry }>(null);

  async function save(draft: Draft): Promise<HistoryEntry> {
    const text = JSON.stringify(draft);
    const same = latest.current?.draft === text && (await history.read(entryKey(latest.current.entry)));
    if (same) return same;
    const entry = newEntry(draft);
    latest.current = { draft: text, entry };
    void history.save(entry);
    onNewEntry?.();
    return entry;
  }

  const { mutate, isPending, data, error } = useMutation({
    async mutationFn(request: Request<Input>) {
      const isLatest = (): boolean => underWay.current === request;
      try {
        const draft = await dispatch(produce(request.input));
        return isLatest() ? ((await save(draft)) as EntryOf<Tool>) : undefined;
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

  return { start, pending: isPending, entry: data, failure: error ? failureKindOf(error) : undefined };
}
