import { Rival, type TrackedItem } from '@/domain/model/tracking';
import type { AppThunk } from '@/store/services';
import { rivalsFound } from '@/store/slices/tracker';

const RIVALS_KEPT = 3;

/** Names the videos just above an item in a check's own search. It costs no search, and the rank stands without it. */
export function lookUpRivals(
  { id, source }: TrackedItem,
  checkId: string,
  above: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { videoData }) => {
    const videos = await videoData[source].videos(above.slice(-RIVALS_KEPT)).catch(() => []);
    const rivals = videos.flatMap((video) =>
      video ? Rival.parse({ ...video, rank: above.indexOf(video.id) + 1 }) : [],
    );
    if (rivals.length > 0) dispatch(rivalsFound({ id, checkId, rivals }));
  };
}
