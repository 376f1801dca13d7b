import pLimit from 'p-limit';
import type { z } from 'zod';

import { isPresent } from '@/utils/collections';

import { type KeyValueStorage, readTexts } from './keyValueStorage';
import { decodeRow, encodeRow, type Reading, valueOf } from './rowText';

const DAMAGED = 'damaged/';
/** Android writes a row over 2 MB but can never read it back; a character takes up to three bytes. */
const MAX_ROW_LENGTH = 650_000;

export type StorageTrouble = 'unsaved' | 'damaged' | 'locked';

interface Hooks {
  makeRoom(): Promise<void>;
  onTrouble(trouble: StorageTrouble): void;
  onAllSaved(): void;
}

/**
 * A small row worked out from a large one, so that a list can be read without its items. It is removed before its
 * source changes and written after, so a kill can leave it missing but never wrong.
 */
export interface Summary<Source, T> {
  keyOf(sourceKey: string): string;
  schema: z.ZodType<T>;
  of(source: Source): T;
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

  /** Summaries that are missing are made from their sources, and stored for the next time. */
  readSummaries<Source, T>(
    keys: readonly string[],
    schema: z.ZodType<Source>,
    summary: Summary<Source, T>,
  ): Promise<T[]> {
    return this.inTurn(async () => {
      await this.applyQueued();
      const stored = (await this.decode(keys.map(summary.keyOf), summary.schema)).map(valueOf);
      const lacking = keys.filter((_, index) => !stored[index]);
      const sources = (await this.readNow(lacking, schema)).map(valueOf);
      const made = sources.map((source) => (source ? summary.of(source) : undefined));
      await this.storeSummaries(lacking, made, summary);
      return [...stored, ...made].filter(isPresent);
    });
  }

  keys(prefix: string): Promise<string[]> {
    return this.inTurn(async () => {
      await this.applyQueued();
      return this.keysNow([prefix]);
    });
  }

  /** Applies a change to what is stored now, not to what was last seen. Undefined stands for no row. */
  update<T, Short>(
    key: string,
    schema: z.ZodType<T>,
    change: (stored: T | undefined) => T | undefined,
    summary?: Summary<T, Short>,
  ): Promise<void> {
    const attempt = async (): Promise<boolean> => {
      const [reading] = await this.readNow([key], schema);
      if (reading?.state === 'locked') return !reading.mayPass;
      const stored = valueOf(reading);
      const data = change(stored);
      if (reading?.state === 'damaged') await this.commit(`${DAMAGED}${key}`, reading.text);
      else if (data === stored) return true;

      const [before, after] = [stored, data].map((value) => (value ? summary?.of(value) : undefined));
      const changesSummary = summary && (!before || JSON.stringify(before) !== JSON.stringify(after));
      if (changesSummary && reading?.state !== 'missing') await this.commit(summary.keyOf(key), null);
      await this.commit(key, encodeRow(data, schema));
      if (changesSummary) await this.storeSummaries([key], [after], summary);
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
  async removeAll(prefixes: readonly string[]): Promise<boolean> {
    try {
      await this.inTurn(async () => {
        const keys = await this.keysNow([...prefixes, ...prefixes.map((prefix) => DAMAGED + prefix)]);
        if (keys.length > 0) await this.storage.multiRemove(keys);
        keys.forEach((key) => this.unsaved.delete(key));
        this.queued = this.queued.filter(({ key }) => !prefixes.some((prefix) => key.startsWith(prefix)));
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

  /** In the order of the prefixes. */
  private async keysNow(prefixes: readonly string[]): Promise<string[]> {
    const all = [...new Set([...(await this.storage.getAllKeys()), ...this.unsaved.keys()])];
    return prefixes.flatMap((prefix) =>
      all.filter((key) => key.startsWith(prefix) && this.unsaved.get(key) !== null),
    );
  }

  private async decode<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    const texts = keys.length > 0 ? await readTexts(this.storage, keys) : [];
    return keys.map((key, index) =>
      decodeRow(key, (this.unsaved.has(key) ? this.unsaved.get(key) : texts[index]) ?? null, schema),
    );
  }

  private async readNow<T>(keys: readonly string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    const readings = await this.decode(keys, schema);
    for (const { state } of readings)
      if (state === 'damaged' || state === 'locked') this.hooks.onTrouble(state);
    return readings;
  }

  /** A summary that the device refuses is no loss, so nothing is cleared for it and nobody is told. */
  private async storeSummaries<Source, T>(
    sourceKeys: readonly string[],
    values: readonly (T | undefined)[],
    { keyOf, schema }: Summary<Source, T>,
  ): Promise<void> {
    const rows = sourceKeys.flatMap((key, index): [string, string][] => {
      const text = encodeRow(values[index], schema);
      return text && !this.unsaved.has(key) ? [[keyOf(key), text]] : [];
    });
    if (rows.length > 0) await this.storage.multiSet(rows).catch(() => undefined);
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
