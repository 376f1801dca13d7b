import { randomUUID } from 'expo-crypto';

import { Failure } from '@/domain/model/failure';
import type { SearchScope } from '@/domain/model/keywordRun';
import { type TrackedItem, withCheck } from '@/domain/model/tracking';
import type { AppThunk } from '@/store/services';
import { vacantSlots } from '@/store/persistence';
import { selectSlots, selectTrackedItems } from '@/store/selectors';
import { itemTracked } from '@/store/slices/tracker';
import { toIso } from '@/utils/time';

import { inTrackerTurn } from './checks';
import { scanRank } from './rankScan';

export interface TrackRequest extends SearchScope {
  videoId: string;
  keyword: string;
}

/** Adds an item with its first rank. A failed look-up rejects, and adds nothing. */
export function trackVideo(request: TrackRequest): AppThunk<Promise<TrackedItem | 'duplicate' | 'noSlot'>> {
  return (dispatch, getState, { videoData, rows }) =>
    inTrackerTurn(async () => {
      const { videoId, keyword, source } = request;
      const isSame = (item: TrackedItem): boolean =>
        item.source === source && item.videoId === videoId && item.keyword === keyword;
      if (selectTrackedItems(getState()).some(isSame)) return 'duplicate';
      const { used, available } = selectSlots(getState());
      const [slot] = await vacantSlots(rows, source);
      if (used >= available || slot === undefined) return 'noSlot';

      // The video comes first, so that a wrong link costs no search.
      const video = await videoData[source].video(videoId);
      if (!video) throw new Failure('videoNotFound');
      const finding = await scanRank(videoData[source], request, 'first');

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
      const item = withCheck(unchecked, { id: randomUUID(), ...finding });
      dispatch(itemTracked(item));
      return item;
    });
}
