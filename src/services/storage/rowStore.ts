import pLimit from 'p-limit';
import { z } from 'zod';

import { parseJson } from '@/utils/parse';

import { type KeyValueStorage, readTexts, type RowText, UNREADABLE } from './keyValueStorage';

const FORMAT = 1;
const DAMAGED = 'damaged/';
const Envelope = z.object({ format: z.int().positive(), data: z.unknown() });
/** Android writes a row over 2 MB but can never read it back; a character takes up to three bytes. */
const MAX_ROW_LENGTH = 650_000;

export type Reading<T> =
  | { state: 'found'; value: T }
  | { state: 'missing' }
  | { state: 'damaged'; text: string }
  /** Unreadable for now, or written by a newer version: never to be written over. */
  | { state: 'locked'; mayPass: boolean };

export type StorageTrouble = 'unsaved' | 'damaged' | 'locked';

interface Hooks {
  makeRoom(): Promise<void>;
  onTrouble(trouble: StorageTrouble): void;
  onAllSaved(): void;
}

function decode<T>(text: RowText, schema: z.ZodType<T>): Reading<T> {
  if (text === null) return { state: 'missing' };
  if (text === UNREADABLE) return { state: 'locked', mayPass: true };
  const envelope = Envelope.safeParse(parseJson(text)).data;
  if (envelope && envelope.format > FORMAT) return { state: 'locked', mayPass: false };
  const parsed = schema.safeParse(envelope?.data);
  return parsed.success ? { state: 'found', value: parsed.data } : { state: 'damaged', text };
}

export function valueOf<T>(reading: Reading<T> | undefined): T | undefined {
  return reading?.state === 'found' ? reading.value : undefined;
}

/** Versioned, validated rows. Work is done in the order asked for, and each change is one write. */
export class RowStore {
  private readonly inTurn = pLimit(1);
  /** Changes that the device refused, kept and read from here until it takes them. Null is a removal. */
  private readonly unsaved = new Map<string, string | null>();
  /** Changes that wait for their row to be read, oldest first. Each resolves to whether it is done with. */
  private queued: { key: string; attempt(): Promise<boolean> }[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly hooks: Hooks,
  ) {}

  read<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    return this.inTurn(async () => {
      await this.applyQueued();
      return this.readNow(keys, schema);
    });
  }

  keys(prefix: string): Promise<string[]> {
    return this.inTurn(async () => {
      await this.applyQueued();
      const all = new Set([...(await this.storage.getAllKeys()), ...this.unsaved.keys()]);
      return [...all].filter((key) => key.startsWith(prefix) && this.unsaved.get(key) !== null);
    });
  }

  /** Applies a change to what is stored now, not to what was last seen. Undefined stands for no row. */
  update<T>(
    key: string,
    schema: z.ZodType<T>,
    change: (stored: T | undefined) => T | undefined,
  ): Promise<void> {
    const attempt = async (): Promise<boolean> => {
      const [reading] = await this.readNow([key], schema);
      if (reading?.state === 'locked') return !reading.mayPass;
      const stored = valueOf(reading);
      const data = change(stored);
      if (reading?.state === 'damaged') await this.commit(`${DAMAGED}${key}`, reading.text);
      else if (data === stored) return true;
      await this.commit(key, data === undefined ? null : JSON.stringify({ format: FORMAT, data }));
      return true;
    };
    return this.inTurn(async () => {
      await this.applyQueued();
      if (!this.queued.some((earlier) => earlier.key === key) && (await attempt())) return;
      this.queued.push({ key, attempt });
      this.hooks.onTrouble('unsaved');
    });
  }

  /** The copies of damaged rows go too. Resolves to whether the device took it. */
  async removeAll(prefix: string): Promise<boolean> {
    try {
      const keys = [...(await this.keys(prefix)), ...(await this.keys(DAMAGED + prefix))];
      await this.inTurn(async () => {
        if (keys.length > 0) await this.storage.multiRemove(keys);
        keys.forEach((key) => this.unsaved.delete(key));
        this.queued = this.queued.filter(({ key }) => !key.startsWith(prefix));
      });
    } catch {
      return false;
    }
    await this.retryUnsaved();
    return true;
  }

  retryUnsaved(): Promise<void> {
    return this.inTurn(async () => {
      await this.applyQueued();
      await this.saveWaiting();
    });
  }

  /** Whether the device has taken every change to this row. */
  isSaved(key: string): Promise<boolean> {
    return this.inTurn(() => !this.unsaved.has(key) && !this.queued.some((change) => change.key === key));
  }

  /** Resolves once everything asked for so far is done. */
  settled(): Promise<void> {
    return this.inTurn(() => undefined);
  }

  private async applyQueued(): Promise<void> {
    const hadTrouble = this.queued.length > 0;
    for (const change of this.queued.splice(0)) {
      const isBehindAnother = this.queued.some(({ key }) => key === change.key);
      if (isBehindAnother || !(await change.attempt())) this.queued.push(change);
    }
    if (hadTrouble && this.queued.length === 0) await this.saveWaiting();
  }

  private async readNow<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    const texts = keys.length > 0 ? await readTexts(this.storage, keys) : [];
    return keys.map((key, index) => {
      const reading = decode((this.unsaved.has(key) ? this.unsaved.get(key) : texts[index]) ?? null, schema);
      if (reading.state === 'damaged' || reading.state === 'locked') this.hooks.onTrouble(reading.state);
      return reading;
    });
  }

  private async commit(key: string, text: string | null): Promise<void> {
    if (!(await this.write(key, text))) {
      this.unsaved.set(key, text);
      this.hooks.onTrouble('unsaved');
    } else if (this.unsaved.size > 0) {
      this.unsaved.delete(key);
      await this.saveWaiting();
    }
  }

  private async saveWaiting(): Promise<void> {
    for (const [key, text] of this.unsaved) {
      if (await this.write(key, text)) this.unsaved.delete(key);
    }
    if (this.unsaved.size + this.queued.length === 0) this.hooks.onAllSaved();
  }

  private async write(key: string, text: string | null): Promise<boolean> {
    if (text !== null && text.length > MAX_ROW_LENGTH) return false;
    const send = (): Promise<unknown> =>
      text === null ? this.storage.multiRemove([key]) : this.storage.multiSet([[key, text]]);
    try {
      await send().catch(() => this.hooks.makeRoom().then(send));
      return true;
    } catch {
      return false;
    }
  }
}
