import type { EntryOf } from '@/domain/model/history';
import type { ChannelRef } from '@/domain/input/links';
import { LATEST_UPLOADS } from '@/domain/model/video';
import { findChannel } from '@/store/findChannel';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import { measure, overallScore } from './metrics';
import { tipsFor } from './tips';

/** Three requests and no search. */
export function auditChannel(ref: ChannelRef): AppThunk<Promise<Draft<EntryOf<'audit'>>>> {
  return async (dispatch, getState, { videoData }) => {
    const { source } = getState().session;
    const channel = await dispatch(findChannel(ref));
    // An audit costs a credit, and is often run to see what an edit did, so nothing cached will do.
    const latest = await videoData[source].uploads(channel, LATEST_UPLOADS, { fresh: true });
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
