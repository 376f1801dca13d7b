import { Failure } from '@/domain/model/failure';
import type { EntryOf } from '@/domain/model/history';
import type { ChannelRef } from '@/domain/input/links';
import { type Channel, LATEST_UPLOADS } from '@/domain/model/video';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import { measure, overallScore } from './metrics';
import { tipsFor } from './tips';

/** An audit costs a credit, and is often run to see what an edit did, so nothing cached will do. */
const FRESH = { fresh: true };

export function findChannel(ref: ChannelRef): AppThunk<Promise<Channel>> {
  return async (_dispatch, getState, { videoData }) => {
    const channel = await videoData[getState().session.source].channel(ref, FRESH);
    if (!channel) throw new Failure('channelNotFound');
    return channel;
  };
}

/** Three requests and no search. */
export function auditChannel(ref: ChannelRef): AppThunk<Promise<Draft<EntryOf<'audit'>>>> {
  return async (dispatch, getState, { videoData }) => {
    const { source } = getState().session;
    const channel = await dispatch(findChannel(ref));
    const latest = await videoData[source].uploads(channel, LATEST_UPLOADS, FRESH);
    const uploads = latest.filter(({ kind }) => kind !== 'unaired');
    const metrics = measure(uploads);
    const output = {
      channelId: channel.id,
      channelTitle: channel.title,
      uploadCount: uploads.length,
      score: overallScore(metrics),
      metrics,
      tips: tipsFor(metrics, uploads),
    };
    return {
      tool: 'audit',
      input: channel.handle ?? channel.id,
      title: channel.title,
      sample: source === 'sample',
      output,
    };
  };
}
