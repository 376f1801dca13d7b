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
  private listings?: Promise<Map<string, Listing>>;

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

  async get(key: string): Promise<CachedBody | undefined> {
    const listing = (await this.list()).get(key);
    if (!listing) return undefined;
    const text = await this.reads.load(listing.rowKey);
    return typeof text === 'string' ? { body: parseJson(text), fetchedAt: listing.fetchedAt } : undefined;
  }

  async put(key: string, entry: CachedBody): Promise<void> {
    await this.writes.load([key, entry]);
  }

  async clear(): Promise<void> {
    const listings = await this.list();
    const rowKeys = [...listings.values()].map(({ rowKey }) => rowKey);
    listings.clear();
    await this.remove(rowKeys);
  }

  /** Drops what has expired, and the oldest rows beyond the cap. */
  async prune(): Promise<void> {
    const listings = await this.list();
    const now = Date.now();
    let size = sum([...listings.values()].map((listing) => listing.size));
    const dropped: string[] = [];
    for (const [key, listing] of listings) {
      if (size <= CACHE_CAPACITY && isWithin(CACHE_LIFETIME_MS, listing.fetchedAt, now)) continue;
      size -= listing.size;
      listings.delete(key);
      dropped.push(listing.rowKey);
    }
    await this.remove(dropped);
  }

  /** Oldest first. Read on first use, since listing every key would slow start-up as History grows. */
  private list(): Promise<Map<string, Listing>> {
    return (this.listings ??= this.readListings());
  }

  private async readListings(): Promise<Map<string, Listing>> {
    const listings = new Map<string, Listing>();
    const rowKeys = await this.storage.getAllKeys().catch((): string[] => []);
    const superseded = rowKeys
      .filter((rowKey) => ROW_KEY.test(rowKey))
      .sort()
      .flatMap((rowKey) => {
        const [, fetchedAt, size, key = ''] = ROW_KEY.exec(rowKey) ?? [];
        return enlist(listings, key, { rowKey, fetchedAt: Number(fetchedAt), size: Number(size) });
      });
    await this.remove(superseded);
    return listings;
  }

  private async store(entries: readonly [string, CachedBody][]): Promise<void> {
    const listings = await this.list();
    const superseded: string[] = [];
    const rows = entries.map(([key, { body, fetchedAt }]): [string, string] => {
      const text = JSON.stringify(body);
      const size = key.length + text.length;
      const rowKey = `cache/${fetchedAt}/${size}/${key}`;
      superseded.push(...enlist(listings, key, { rowKey, fetchedAt, size }));
      return [rowKey, text];
    });
    await this.remove(superseded);
    await this.prune();
    await this.storage.multiSet(rows).catch(() => undefined);
  }

  private async remove(rowKeys: string[]): Promise<void> {
    if (rowKeys.length > 0) await this.storage.multiRemove(rowKeys).catch(() => undefined);
  }
}

/** Lists a row as the newest, and returns the row that it replaces, if any. */
function enlist(listings: Map<string, Listing>, key: string, listing: Listing): string[] {
  const older = listings.get(key);
  listings.delete(key);
  listings.set(key, listing);
  return older ? [older.rowKey] : [];
}
