// A row for each phrase points at its Tag Generator entry, so that finding it never means reading History.
import { z } from 'zod';

import { entryKey, type EntryOf } from '@/domain/model/history';
import { scopedKey, type SearchScope } from '@/domain/model/keywordRun';
import { valueOf } from '@/services/storage/rowText';

import type { AppThunk } from './services';

const POINTERS = 'tagEntry/';
const Pointer = z.string();

export function findTagEntry(
  scope: SearchScope,
  phrase: string,
): AppThunk<Promise<EntryOf<'tags'> | undefined>> {
  return async (_dispatch, _getState, { rows, history }) => {
    const key = valueOf((await rows.read([POINTERS + scopedKey(scope, phrase)], Pointer))[0]);
    const entry = key ? await history.read(key) : undefined;
    return entry?.tool === 'tags' ? entry : undefined;
  };
}

export function saveTagEntry(scope: SearchScope, entry: EntryOf<'tags'>): AppThunk {
  return (_dispatch, _getState, { rows, history }) => {
    void history.save(entry);
    void rows.update(POINTERS + scopedKey(scope, entry.input), Pointer, () => entryKey(entry));
  };
}

export function forgetTagEntries(): AppThunk {
  return (_dispatch, _getState, { rows }) => void rows.removeAll([POINTERS]);
}
