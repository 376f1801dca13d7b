import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureKind } from '@/domain/model/failure';
import type { DataSource } from '@/domain/model/video';
import type { StorageTrouble } from '@/services/storage/rowStore';

interface Session {
  /** Live when there is a data key. */
  source: DataSource;
  /** Changes whenever the data key does. */
  keyId: string;
  troubles: Partial<Record<StorageTrouble, 'shown' | 'dismissed'>>;
  dailyCheckFailure: FailureKind | null;
}

const initialState: Session = { source: 'sample', keyId: '', troubles: {}, dailyCheckFailure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    keyLoaded(session, { payload: keyId }: PayloadAction<string>) {
      session.keyId = keyId;
      session.source = keyId ? 'live' : 'sample';
    },
    dailyCheckFailureSet(session, { payload: failure }: PayloadAction<FailureKind | null>) {
      session.dailyCheckFailure = failure;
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

export const { keyLoaded, dailyCheckFailureSet, troubleFound, troubleDismissed } = sessionSlice.actions;
