import pLimit from 'p-limit';
import { z } from 'zod';

import { parseJson } from '@/utils/parse';

import { type KeyValueStorage, readTexts, type RowText, UNREADABLE } from './keyValueStorage';

const FORMAT = 1;
const Envelope = z.object({ format: z.int().positive(), data: z.unknown() });
/** Android writes a row over 2 MB but can never read it back; a character takes up to three bytes. */
const MAX_ROW_LENGTH = 650_000;

export type Reading<T> =
  | { state: 'found'; value: T }
  | { state: 'missing' }
  | { state: 'damaged'; text: string }
  /** Unreadable for now, or written by a newer version: never to be written over. */
  | { state: 'locked' };

export type StorageTrouble = 'unsaved' | 'damaged' | 'locked';

interface Hooks {
  makeRoom(): Promise<void>;
  onTrouble(trouble: StorageTrouble): void;
  onAllSaved(): void;
}

function decode<T>(text: RowText, schema: z.ZodType<T>): Reading<T> {
  if (text === null) return { state: 'missing' };
  if (text === UNREADABLE) return { state: 'locked' };
  const envelope = Envelope.safeParse(parseJson(text)).data;
  if (envelope && envelope.format > FORMAT) return { state: 'locked' };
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

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly hooks: Hooks,
  ) {}

  read<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    return this.inTurn(() => this.readNow(keys, schema));
  }

  keys(prefix: string): Promise<string[]> {
    return this.inTurn(async () => {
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
    return this.inTurn(async () => {
      const [reading] = await this.readNow([key], schema);
      if (reading?.state === 'locked') return;
      const stored = valueOf(reading);
      const data = change(stored);
      if (data === stored) return;
      if (reading?.state === 'damaged') await this.commit(`damaged/${key}`, reading.text);
      await this.commit(key, data === undefined ? null : JSON.stringify({ format: FORMAT, data }));
    });
  }

  /** Resolves to whether the device took it. */
  async removeAll(prefix: string): Promise<boolean> {
    try {
      const keys = await this.keys(prefix);
      await this.inTurn(async () => {
        if (keys.length > 0) await this.storage.multiRemove(keys);
        keys.forEach((key) => this.unsaved.delete(key));
      });
    } catch {
      return false;
    }
    await this.retryUnsaved();
    return true;
  }

  retryUnsaved(): Promise<void> {
    return this.inTurn(() => this.saveWaiting());
  }

  /** Resolves once everything asked for so far is done. */
  settled(): Promise<void> {
    return this.inTurn(() => undefined);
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
    if (this.unsaved.size === 0) this.hooks.onAllSaved();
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
