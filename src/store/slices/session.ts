import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureKind } from '@/domain/model/failure';
import type { DataSource } from '@/domain/model/video';
import type { StorageTrouble } from '@/services/storage/rowStore';

interface Session {
  /** Live when there is a data key. */
  source: DataSource;
  troubles: Partial<Record<StorageTrouble, 'shown' | 'dismissed'>>;
  dailyCheckFailure: FailureKind | null;
}

const initialState: Session = { source: 'sample', troubles: {}, dailyCheckFailure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sourceChanged(session, { payload }: PayloadAction<DataSource>) {
      session.source = payload;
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

export const { sourceChanged, dailyCheckFailureSet, troubleFound, troubleDismissed } = sessionSlice.actions;
