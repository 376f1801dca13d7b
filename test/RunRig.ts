import { selectSearchesLeft } from '@/store/selectors';

import { createEndlessCatalogue } from './endlessCatalogue';
import type { LoopbackApi } from './loopbackApi';
import { testApi, type TestApp, testApp } from './testApp';

export const scored = (run) => run.rows.filter((row) => row.evidence);
export const origins = (run) => [...new Set(run.rows.map((row) => row.origin))];

/** An app with a model and endless results, for tests of keyword runs. */
export class RunRig {
  /** The run that was started last. */
  key = '';

  private constructor(
    readonly api: LoopbackApi,
    public app: TestApp,
  ) {}

  static async create(): Promise<RunRig> {
    const api = Object.assign(await testApi(), { catalogue: createEndlessCatalogue() });
    return new RunRig(api, await testApp({ api, withModel: true }));
  }

  async restart({ withModel = true } = {}): Promise<void> {
    await this.app.flush();
    this.app = await testApp({ api: this.api, withModel, storage: this.app.storage });
    await Promise.all([this.app.services.history.read(this.key), this.app.services.cacheRows.load()]);
  }

  async start(text = 'home workout', mode = 'auto'): Promise<string> {
    return (this.key = await this.app.runs.start({ mode, phrases: text.split(', ') }));
  }

  /** The run as storage holds it once all work has ended. */
  async saved(key = this.key) {
    await this.app.runs.settled();
    await this.app.flush();
    const { history } = (await testApp({ storage: this.app.storage })).services;
    return (await history.read(key))?.output;
  }

  async run(text?: string, mode?: string) {
    return this.saved(await this.start(text, mode));
  }

  resume(goal?) {
    this.app.runs.resume(this.key, goal);
    return this.saved();
  }

  state() {
    return this.app.runs.state(this.key);
  }

  searchesLeft(): number {
    return selectSearchesLeft(this.app.store.getState(), Date.now());
  }

  entryCount(): number {
    return this.app.storage.keysUnder('history/').length;
  }

  /** Holds every search after the first few, and resolves to a way to answer them once six are in flight. */
  holdSearchesAfter(answered: number): Promise<(reply?) => void> {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    return new Promise((resolve) => {
      this.api.intervene = ({ method }) => {
        if (method !== 'search' || this.api.count('search') <= answered) return undefined;
        if (this.api.count('search') === answered + 6) resolve(release);
        return released;
      };
    });
  }
}
