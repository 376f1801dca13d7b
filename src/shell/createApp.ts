import { configureStore, lruMemoize } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import type { Env } from '@/config/env';
import { defaultSettings } from '@/domain/model/settings';
import type { SearchLocale } from '@/domain/model/video';
import { KeywordRuns } from '@/features/keywords/run/KeywordRuns';
import type { Ads } from '@/services/ads';
import type { Notifier, Vault } from '@/services/device/types';
import { createQueryClient, ResponseCache } from '@/services/responseCache';
import { keyIdOf, Secrets } from '@/services/secrets';
import { CacheRows } from '@/services/storage/cacheRows';
import { HistoryStore } from '@/services/storage/historyStore';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { RowStore } from '@/services/storage/rowStore';
import { createChatModel } from '@/services/textModel/chatModel';
import { Tickets } from '@/services/tickets';
import { createLiveVideoData } from '@/services/videoData/liveVideoData';
import { createSampleVideoData } from '@/services/videoData/sampleVideoData';
import { createYouTubeRequests } from '@/services/videoData/youtubeRequests';
import { restoreSavedState, savingMiddleware } from '@/store/persistence';
import { restored, rootReducer } from '@/store/rootReducer';
import { createSearchMeter } from '@/store/searchMeter';
import type { AppStore, Services } from '@/store/services';
import { keyLoaded, troubleDismissed, troubleFound } from '@/store/slices/session';
import { once } from '@/utils/once';

/** What differs between a phone, a browser and a test. */
export interface Surroundings {
  env: Env;
  storage: KeyValueStorage;
  vault: Vault;
  notifier: Notifier;
  ads: Ads;
  deviceLocale: SearchLocale;
}

export interface App {
  store: AppStore;
  services: Services;
  runs: KeywordRuns;
}

/** Builds the store and services and loads saved state. It needs no screen, so the background task uses it too. */
export async function createApp({
  env,
  storage,
  vault,
  notifier,
  ads,
  deviceLocale,
}: Surroundings): Promise<App> {
  const cacheRows = new CacheRows(storage);
  const rows = new RowStore(storage, {
    makeRoom: () => cacheRows.clear(),
    onTrouble: (trouble) => store.dispatch(troubleFound(trouble)),
    onAllSaved: () => store.dispatch(troubleDismissed('unsaved')),
  });
  const queries = createQueryClient();
  const cache = new ResponseCache(queries, cacheRows);
  const secrets = new Secrets(vault);
  const getKey = (): string => secrets.get('dataKey') || env.videoApiKey;
  const buildModel = env.modelUrl ? { url: env.modelUrl, name: env.modelName } : null;
  const modelAt = lruMemoize((url: string, name: string, key: string) => createChatModel({ url, name }, key));

  const sampleData = once(() => createSampleVideoData());
  const liveData = once(() =>
    createLiveVideoData(
      createYouTubeRequests({ baseUrl: env.videoApiUrl, getKey }),
      cache,
      createSearchMeter(store),
    ),
  );

  const services: Services = {
    env,
    notifier,
    ads,
    tickets: new Tickets(),
    trackerQueue: pLimit(1),
    rows,
    history: new HistoryStore(rows),
    queries,
    cache,
    cacheRows,
    secrets,
    videoData: {
      get sample() {
        return sampleData();
      },
      get live() {
        return liveData();
      },
    },
    dataKey: getKey,
    modelSettings: () => store.getState().settings.model ?? buildModel,
    textModel() {
      // The creator's key goes only to the server that they entered with it.
      const own = store.getState().settings.model;
      return own
        ? modelAt(own.url, own.name, secrets.get('modelKey'))
        : buildModel && modelAt(buildModel.url, buildModel.name, '');
    },
    async reload() {
      await Promise.all([secrets.load(), restoreSavedState(rows, store)]);
      store.dispatch(keyLoaded(keyIdOf(getKey())));
    },
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // Immer freezes state and the schemas keep it plain; walking whole runs again would slow development builds.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(savingMiddleware(rows)),
  });

  store.dispatch(restored({ settings: defaultSettings(deviceLocale) }));
  await services.reload();
  return { store, services, runs: new KeywordRuns(store, services) };
}
