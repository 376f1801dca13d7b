import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DataSource } from '@/domain/video';
import type { StorageTrouble } from '@/services/storage/rowStore';

interface Session {
  /** Live when there is a data key. */
  source: DataSource;
  troubles: Partial<Record<StorageTrouble, 'shown' | 'dismissed'>>;
}

const initialState: Session = { source: 'sample', troubles: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sourceChanged(session, { payload }: PayloadAction<DataSource>) {
      session.source = payload;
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

export const { sourceChanged, troubleFound, troubleDismissed } = sessionSlice.actions;
