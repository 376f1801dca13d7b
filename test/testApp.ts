import { setTimeout as sleep } from 'node:timers/promises';

import type { RewardOutcome } from '@/services/ads';
import { type App, createApp } from '@/shell/createApp';

import { AndroidStorage } from './AndroidStorage';
import { DATA_KEY } from './builders';
import { type LoopbackApi, startLoopbackApi } from './loopbackApi';

export interface TestApp extends App {
  dispatch: App['store']['dispatch'];
  storage: AndroidStorage;
  alerts: string[];
  /** Resolves once everything has been written. */
  flush(): Promise<void>;
}

interface Options {
  /** Without one, the app runs on its sample library. */
  api?: Pick<LoopbackApi, 'origin'>;
  withModel?: boolean;
  storage?: AndroidStorage;
  reward?: RewardOutcome;
}

const cleanUps: (() => void)[] = [];

export function closeTestApps(): void {
  cleanUps.splice(0).forEach((cleanUp) => cleanUp());
}

/** A loopback API that closes with the test. */
export async function testApi(): Promise<LoopbackApi> {
  const api = await startLoopbackApi();
  cleanUps.push(api.close);
  return api;
}

/** The real store and services, with no screen. Passing another app's storage restarts it. */
export async function testApp({
  api,
  withModel,
  storage = new AndroidStorage(),
  reward = 'completed',
}: Options = {}): Promise<TestApp> {
  const alerts: string[] = [];
  const secrets = new Map<string, string>(api ? [['dataKey', DATA_KEY]] : []);
  const app = await createApp({
    env: {
      videoApiKey: '',
      videoApiUrl: `${api?.origin}/youtube/v3`,
      modelUrl: withModel ? `${api?.origin}/v1` : '',
      modelName: 'test-model',
    },
    storage,
    vault: {
      description: '',
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
    },
    notifier: {
      requestPermission: async () => 'granted',
      notify: async (_title, body) => void alerts.push(body),
      receiveTaps: () => () => undefined,
    },
    ads: { showReward: async () => reward, Banner: () => null, Overlay: () => null },
    deviceLocale: { region: 'US', language: 'en' },
  });
  cleanUps.push(() => app.services.queries.clear());
  const flush = async (): Promise<void> => {
    await sleep(0);
    await app.services.rows.settled();
  };
  return { ...app, dispatch: app.store.dispatch, storage, alerts, flush };
}
