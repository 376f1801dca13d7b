import { shallowEqual } from 'react-redux';

import type { ChannelRef } from '@/domain/input/links';
import { findChannel } from '@/store/findChannel';
import { selectMyChannel } from '@/store/selectors';
import type { AppThunk } from '@/store/services';
import { myChannelSet } from '@/store/slices/settings';

/** Null removes it. It costs no search, and a failure leaves the channel from before. */
export function saveMyChannel(ref: ChannelRef | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { source } = getState().session;
    const channel = ref && (await dispatch(findChannel(ref)));
    dispatch(myChannelSet({ source, channel: channel && { ...channel, setsSize: true } }));
  };
}

/** Reads its size again, through the six-hour cache. If that fails, the last size stands. */
export function refreshMyChannel(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { videoData }) => {
    const { source } = getState().session;
    const id = selectMyChannel(getState(), source)?.id;
    const found = id && (await videoData[source].channel({ kind: 'id', name: id }).catch(() => null));
    const current = selectMyChannel(getState(), source);
    if (!found || current?.id !== id) return;
    const channel = { ...current, ...found };
    if (!shallowEqual(channel, current)) dispatch(myChannelSet({ source, channel }));
  };
}
