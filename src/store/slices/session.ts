import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureKind } from '@/domain/model/failure';
import type { DataSource } from '@/domain/model/video';
import type { StorageTrouble } from '@/services/storage/rowStore';

interface CheckFailure {
  kind: FailureKind;
  at: number;
}

interface Session {
  /** Live when there is a data key. */
  source: DataSource;
  /** Changes whenever the data key does. */
  keyId: string;
  troubles: Partial<Record<StorageTrouble, 'shown' | 'dismissed'>>;
  /** By item, until its next check. */
  checkFailures: Record<string, CheckFailure>;
}

const initialState: Session = { source: 'sample', keyId: '', troubles: {}, checkFailures: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    keyLoaded(session, { payload: keyId }: PayloadAction<string>) {
      if (keyId !== session.keyId) session.checkFailures = {};
      session.keyId = keyId;
      session.source = keyId ? 'live' : 'sample';
    },
    checkFailed(session, { payload: { id, ...failure } }: PayloadAction<CheckFailure & { id: string }>) {
      session.checkFailures[id] = failure;
    },
    checkFailuresCleared(session, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete session.checkFailures[id];
    },
    troubleFound({ troubles }, { payload: trouble }: PayloadAction<StorageTrouble>) {
      // Every failed save is news; a row that will not load is met again at each read.
      troubles[trouble] = trouble === 'unsaved' ? 'shown' : (troubles[trouble] ?? 'shown');
    },
    troubleDismissed({ troubles }, { payload: trouble }: PayloadAction<StorageTrouble>) {
      troubles[trouble] &&= 'dismissed';
    },
  },
});

export const { keyLoaded, checkFailed, checkFailuresCleared, troubleFound, troubleDismissed } =
  sessionSlice.actions;
