import { hashKey, type Query, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { CACHE_LIFETIME_MS, type CacheRows } from './storage/cacheRows';

export interface Cacheable<T> {
  /** Never holds a secret: it is written to storage. */
  key: readonly string[];
  schema: z.ZodType<T>;
}

export function createQueryClient(): QueryClient {
  // Browsers can report offline while requests work, so only a failed request decides.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The six-hour cache: TanStack Query holds answers and joins requests in flight, and rows outlive a restart. */
export class ResponseCache {
  constructor(
    private readonly queries: QueryClient,
    private readonly rows: CacheRows,
  ) {}

  /** The held answer while it is fresh and `reuse` accepts it, else a new one. */
  async get<T>(
    what: Cacheable<T>,
    request: () => Promise<T>,
    reuse: (held: T) => boolean = () => true,
  ): Promise<T> {
    await this.restore(what);
    return this.queries.fetchQuery<T>({
      queryKey: what.key,
      gcTime: CACHE_LIFETIME_MS,
      staleTime: ({ state: { data } }) => (data !== undefined && reuse(data) ? CACHE_LIFETIME_MS : 0),
      queryFn: async () => {
        const body = await request();
        void this.rows.put(hashKey(what.key), { body, fetchedAt: Date.now() });
        return body;
      },
    });
  }

  /** A fresh answer, if one is held. It never makes a request. */
  async peek<T>(what: Cacheable<T>): Promise<T | undefined> {
    await this.restore(what);
    const query = this.held<T>(what.key);
    return query?.isStaleByTime(CACHE_LIFETIME_MS) ? undefined : query?.state.data;
  }

  /** Whether a fresh answer is held, known without reading it. */
  has({ key }: Cacheable<unknown>): boolean {
    const query = this.held(key);
    return query ? !query.isStaleByTime(CACHE_LIFETIME_MS) : this.rows.has(hashKey(key));
  }

  /** Calls back whenever `has` may have become true for a key that begins with this word. */
  subscribe(kind: string, listener: () => void): () => void {
    void this.rows.load().then(listener);
    return this.queries
      .getQueryCache()
      .subscribe(({ type, query }) => type === 'updated' && query.queryKey[0] === kind && listener());
  }

  private held<T>(key: readonly string[]): Query<T> | undefined {
    const query = this.queries.getQueryCache().get<T>(hashKey(key));
    return query?.state.data === undefined ? undefined : query;
  }

  private async restore<T>({ key, schema }: Cacheable<T>): Promise<void> {
    if (this.held(key)) return;
    const stored = await this.rows.get(hashKey(key));
    if (!stored || this.held(key)) return;
    this.queries.setQueryData(key, schema.safeParse(stored.body).data, { updatedAt: stored.fetchedAt });
  }
}
