import { randomUUID } from 'expo-crypto';

import { Failure } from '@/domain/model/failure';
import { scopedKey } from '@/domain/model/keywordRun';
import { type TrackedItem, withCheck } from '@/domain/model/tracking';
import type { AppThunk } from '@/store/services';
import { vacantSlots } from '@/store/persistence';
import { selectSlots, selectTrackedItems } from '@/store/selectors';
import { itemTracked } from '@/store/slices/tracker';
import { toIso } from '@/utils/time';

import { scanRank } from './rankScan';
import { lookUpRivals } from './rivals';

export type TrackRequest = Pick<TrackedItem, 'source' | 'locale' | 'videoId' | 'keyword' | 'opportunity'>;

export type Refusal = 'duplicate' | 'noSlot';

/** Adds an item with its first rank. A failed look-up rejects, and adds nothing. */
export function trackVideo(request: TrackRequest): AppThunk<Promise<TrackedItem | Refusal>> {
  return (dispatch, getState, { videoData, rows, trackerQueue }) =>
    trackerQueue(async () => {
      const { videoId, keyword, source, locale } = request;
      const isSame = (item: TrackedItem): boolean =>
        item.videoId === videoId && scopedKey(item, item.keyword) === scopedKey({ source, locale }, keyword);
      if (selectTrackedItems(getState()).some(isSame)) return 'duplicate';
      const { used, available } = selectSlots(getState());
      const [slot] = await vacantSlots(rows, source);
      if (used >= available || slot === undefined) return 'noSlot';

      // The video comes first, so that a wrong link costs no search.
      const video = await videoData[source].video(videoId);
      if (!video) throw new Failure('videoNotFound');
      const { above, ...finding } = await scanRank(videoData[source], request, 'first');

      const unchecked: TrackedItem = {
        ...request,
        id: randomUUID(),
        slot,
        videoTitle: video.title,
        thumbnailUrl: video.thumbnailUrl,
        alertsOn: false,
        lastRank: null,
        bestRank: null,
        createdAt: toIso(Date.now()),
        lastCheckedAt: null,
        lastManualCheckAt: null,
        checks: [],
      };
      const check = { id: randomUUID(), ...finding };
      const item = withCheck(unchecked, check);
      dispatch(itemTracked(item));
      void dispatch(lookUpRivals(item, check.id, above));
      return item;
    });
}
