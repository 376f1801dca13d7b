import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { defaultSettings, type MyChannel, type Settings } from '@/domain/model/settings';
import type { DataSource } from '@/domain/model/video';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings({ region: 'US', language: 'en' }),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) =>
      void Object.assign(settings, payload),
    myChannelSet(
      { myChannels },
      { payload }: PayloadAction<{ source: DataSource; channel: MyChannel | null }>,
    ) {
      if (payload.channel) myChannels[payload.source] = payload.channel;
      else delete myChannels[payload.source];
    },
    /** A typed size takes over from the channel's own, until it is cleared. */
    channelSizeTyped(settings, { payload }: PayloadAction<{ source: DataSource; size: number | null }>) {
      const channel = settings.myChannels[payload.source];
      settings.channelSize = payload.size;
      if (channel) channel.setsSize = payload.size === null;
    },
  },
});

export const { settingsChanged, myChannelSet, channelSizeTyped } = settingsSlice.actions;
