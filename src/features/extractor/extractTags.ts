import { Failure } from '@/domain/model/failure';
import type { EntryOf } from '@/domain/model/history';
import { watchUrl } from '@/domain/input/links';
import { tagsThatFit } from '@/domain/metadata/tagLimit';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

export function extractTags(videoId: string): AppThunk<Promise<Draft<EntryOf<'extract'>>>> {
  return async (_dispatch, getState, { videoData }) => {
    const { source } = getState().session;
    const video = await videoData[source].video(videoId);
    if (!video) throw new Failure('videoNotFound');
    const { id, title, channelTitle, thumbnailUrl, tags } = video;
    const output = { video: { id, title, channelTitle, thumbnailUrl }, tags, selected: tagsThatFit(tags) };
    return { tool: 'extract', input: watchUrl(id), title, sample: source === 'sample', output };
  };
}
