import type { ChannelRef } from '@/domain/input/links';
import { Failure } from '@/domain/model/failure';
import type { Channel } from '@/domain/model/video';

import type { AppThunk } from './services';

/** A channel as it is now, never from the cache. It costs no search. */
export function findChannel(ref: ChannelRef): AppThunk<Promise<Channel>> {
  return async (_dispatch, getState, { videoData }) => {
    const channel = await videoData[getState().session.source].channel(ref, { fresh: true });
    if (!channel) throw new Failure('channelNotFound');
    return channel;
  };
}
