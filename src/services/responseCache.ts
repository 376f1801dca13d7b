import { hashKey, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { isWithin } from '@/utils/time';

import { CACHE_LIFETIME_MS, type CachedBody, type CacheRows } from './storage/cacheRows';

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

  /** A fresh answer, if one is held. It never makes a request. */
  async peek<T>({ key, schema }: Cacheable<T>): Promise<T | undefined> {
    const isFresh = ({ fetchedAt }: CachedBody): boolean =>
      isWithin(CACHE_LIFETIME_MS, fetchedAt, Date.now());
    const held = this.queries.getQueryData<CachedBody<T>>(key);
    if (held && isFresh(held)) return held.body;
    const stored = await this.rows.get(hashKey(key));
    return stored && isFresh(stored) ? schema.safeParse(stored.body).data : undefined;
  }

  /** Requests afresh, unless the same request is already on its way. */
  async refresh<T>({ key }: Cacheable<T>, request: () => Promise<T>): Promise<T> {
    const { body } = await this.queries.fetchQuery({
      queryKey: key,
      gcTime: CACHE_LIFETIME_MS,
      queryFn: async (): Promise<CachedBody<T>> => {
        const entry = { body: await request(), fetchedAt: Date.now() };
        void this.rows.put(hashKey(key), entry);
        return entry;
      },
    });
    return body;
  }

  async get<T>(
    what: Cacheable<T>,
    request: () => Promise<T>,
    reuse: (held: T) => boolean = () => true,
  ): Promise<T> {
    const held = await this.peek(what);
    return held !== undefined && reuse(held) ? held : this.refresh(what, request);
  }
}
