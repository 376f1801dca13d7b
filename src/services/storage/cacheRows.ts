import DataLoader from 'dataloader';

import { sum } from '@/utils/numbers';
import { parseJson } from '@/utils/parse';
import { HOUR_MS, isWithin } from '@/utils/time';

import { type KeyValueStorage, readTexts } from './keyValueStorage';

export const CACHE_LIFETIME_MS = 6 * HOUR_MS;
/** In characters: about two days of searching, and well inside a browser's five million. */
export const CACHE_CAPACITY = 2_000_000;

export interface CachedBody<T = unknown> {
  body: T;
  fetchedAt: number;
}

interface Listing {
  rowKey: string;
  fetchedAt: number;
  size: number;
}

// A row's age and size are in its key, so expiry and the cap need no row to be read.
const ROW_KEY = /^cache\/(\d+)\/(\d+)\/(.*)$/;

/** One row per cached response. A cache that fails is only an empty one, so nothing here rejects. */
export class CacheRows {
  /** Oldest first. */
  private readonly listings = new Map<string, Listing>();
  private loading?: Promise<void>;

  private readonly reads = new DataLoader((rowKeys: readonly string[]) => readTexts(this.storage, rowKeys), {
    cache: false,
  });

  private readonly writes = new DataLoader(
    async (entries: readonly [string, CachedBody][]) => {
      await this.store(entries);
      return entries;
    },
    { cache: false },
  );

  constructor(private readonly storage: KeyValueStorage) {}

  /** Done on first use, since listing every key would slow start-up as History grows. */
  load(): Promise<void> {
    return (this.loading ??= this.readListings());
  }

  /** Whether there is a row that has not expired. None is known of until they are loaded. */
  has(key: string): boolean {
    return isWithin(CACHE_LIFETIME_MS, this.listings.get(key)?.fetchedAt ?? null, Date.now());
  }

  async get(key: string): Promise<CachedBody | undefined> {
    await this.load();
    const listing = this.listings.get(key);
    if (!listing || !this.has(key)) return undefined;
    const text = await this.reads.load(listing.rowKey);
    return typeof text === 'string' ? { body: parseJson(text), fetchedAt: listing.fetchedAt } : undefined;
  }

  async put(key: string, entry: CachedBody): Promise<void> {
    await this.writes.load([key, entry]);
  }

  async clear(): Promise<void> {
    await this.load();
    const rowKeys = [...this.listings.values()].map(({ rowKey }) => rowKey);
    this.listings.clear();
    await this.remove(rowKeys);
  }

  /** Drops what has expired, and the oldest rows beyond the cap. */
  async prune(): Promise<void> {
    await this.load();
    const now = Date.now();
    let size = sum([...this.listings.values()].map((listing) => listing.size));
    const dropped: string[] = [];
    for (const [key, listing] of this.listings) {
      if (size <= CACHE_CAPACITY && isWithin(CACHE_LIFETIME_MS, listing.fetchedAt, now)) continue;
      size -= listing.size;
      this.listings.delete(key);
      dropped.push(listing.rowKey);
    }
    await this.remove(dropped);
  }

  private async readListings(): Promise<void> {
    const rowKeys = await this.storage.getAllKeys().catch((): string[] => []);
    const superseded = rowKeys
      .filter((rowKey) => ROW_KEY.test(rowKey))
      .sort()
      .flatMap((rowKey) => {
        const [, fetchedAt, size, key = ''] = ROW_KEY.exec(rowKey) ?? [];
        return this.enlist(key, { rowKey, fetchedAt: Number(fetchedAt), size: Number(size) });
      });
    await this.remove(superseded);
  }

  private async store(entries: readonly [string, CachedBody][]): Promise<void> {
    await this.load();
    const superseded: string[] = [];
    const rows = entries.map(([key, { body, fetchedAt }]): [string, string] => {
      const text = JSON.stringify(body);
      const size = key.length + text.length;
      const rowKey = `cache/${fetchedAt}/${size}/${key}`;
      superseded.push(...this.enlist(key, { rowKey, fetchedAt, size }));
      return [rowKey, text];
    });
    await this.remove(superseded);
    await this.prune();
    await this.storage.multiSet(rows).catch(() => undefined);
  }

  private async remove(rowKeys: string[]): Promise<void> {
    if (rowKeys.length > 0) await this.storage.multiRemove(rowKeys).catch(() => undefined);
  }

  /** Lists a row as the newest, and returns the row that it replaces, if any. */
  private enlist(key: string, listing: Listing): string[] {
    const older = this.listings.get(key);
    this.listings.delete(key);
    this.listings.set(key, listing);
    return older ? [older.rowKey] : [];
  }
}
