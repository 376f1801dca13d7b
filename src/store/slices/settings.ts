import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { defaultSettings, type Settings } from '@/domain/model/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings({ region: 'US', language: 'en' }),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) =>
      void Object.assign(settings, payload),
  },
});

export const { settingsChanged } = settingsSlice.actions;
