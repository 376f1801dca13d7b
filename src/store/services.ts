import type { EnhancedStore, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { LimitFunction } from 'p-limit';

import type { Env } from '@/config/env';
import type { ModelSettings } from '@/domain/model/settings';
import type { DataSource } from '@/domain/model/video';
import type { Ads } from '@/services/ads';
import type { Notifier } from '@/services/device/types';
import type { ResponseCache } from '@/services/responseCache';
import type { Secrets } from '@/services/secrets';
import type { CacheRows } from '@/services/storage/cacheRows';
import type { HistoryStore } from '@/services/storage/historyStore';
import type { RowStore } from '@/services/storage/rowStore';
import type { TextModel } from '@/services/textModel/types';
import type { Tickets } from '@/services/tickets';
import type { SampleVideoData } from '@/services/videoData/sampleVideoData';
import type { VideoData } from '@/services/videoData/types';

import type { RootState } from './rootReducer';

export interface Services {
  env: Env;
  notifier: Notifier;
  ads: Ads;
  tickets: Tickets;
  /** One change to the Tracker at a time, so that each sees what the last recorded and nothing is paid for twice. */
  trackerQueue: LimitFunction;
  rows: RowStore;
  history: HistoryStore;
  queries: QueryClient;
  cache: ResponseCache;
  cacheRows: CacheRows;
  secrets: Secrets;
  videoData: Record<DataSource, VideoData> & { sample: SampleVideoData };
  /** The one in Settings, else the build's, else empty. */
  dataKey(): string;
  /** The one in Settings, else the build's, else null. */
  modelSettings(): ModelSettings | null;
  textModel(): TextModel | null;
  /** Reads keys and saved state again, since another browser tab may have changed them. */
  reload(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
