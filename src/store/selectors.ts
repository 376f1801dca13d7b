import { createSelector } from '@reduxjs/toolkit';

import type { SearchScope } from '@/domain/model/keywordRun';
import { auditCredits, FREE_SLOTS, localDay } from '@/domain/model/quota';
import { pacificDay, tallyOn } from '@/domain/model/searchDay';
import type { Creator, MyChannel } from '@/domain/model/settings';
import { searchesKeptForChecks } from '@/domain/model/tracking';
import type { DataSource } from '@/domain/model/video';
import { countWhere } from '@/utils/collections';
import { dotted } from '@/utils/format';

import type { RootState } from './rootReducer';

export const selectScope = createSelector(
  [(state: RootState) => state.session.source, (state: RootState) => state.settings.locale],
  (source, locale): SearchScope => ({ source, locale }),
);

export function selectMyChannel(state: RootState, source: DataSource): MyChannel | undefined {
  return state.settings.myChannels[source];
}

/** For each source, since a sample channel says nothing about live results. */
export const selectCreators = createSelector(
  [
    (state: RootState) => state.settings.videoFormat,
    (state: RootState) => state.settings.channelSize,
    (state: RootState) => state.settings.myChannels,
  ],
  (videoFormat, typedSize, { live, sample }): Record<DataSource, Creator> => {
    const creatorOf = (channel?: MyChannel): Creator => ({
      videoFormat,
      channelId: channel?.id,
      channelSize: (channel?.setsSize ? channel.subscribers : null) ?? typedSize,
    });
    return { live: creatorOf(live), sample: creatorOf(sample) };
  },
);

/** Newest first. */
export const selectTrackedItems = createSelector([(state: RootState) => state.tracker], (items) =>
  Object.values(items).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

/** Sample and live items each have slots of their own. */
export const selectSlots = createSelector(
  [
    selectTrackedItems,
    (state: RootState) => state.session.source,
    (state: RootState) => state.quota.bonusSlots,
  ],
  (items, source, bonus) => ({
    used: countWhere(items, (item) => item.source === source),
    available: FREE_SLOTS + bonus,
  }),
);

export function selectAuditCredits(state: RootState, now: number): number {
  return auditCredits(state.quota, state.session.source, localDay(now));
}

export function selectSearchesLeft({ searches, settings }: RootState, now: number): number {
  const { used, refused } = tallyOn(pacificDay(now), searches);
  return refused ? 0 : Math.max(0, settings.searchAllowance - used);
}

export function selectSearchesKept(state: RootState, now: number): number {
  return searchesKeptForChecks(selectTrackedItems(state), now);
}

/** Counts every item in the Tracker's list, and the slots of a source that is being added to. */
export function selectSlotsInWords(state: RootState, addingTo?: DataSource): string {
  const { available } = selectSlots(state);
  const items = selectTrackedItems(state);
  const live = countWhere(items, (item) => item.source === 'live');
  const sample = items.length - live;
  if (live === 0 && state.session.source === 'sample') return `${sample} of ${available} slots used`;
  return dotted(
    `${live} of ${available} slots used`,
    (sample > 0 || addingTo === 'sample') && `${sample} of ${available} sample slots`,
  );
}
