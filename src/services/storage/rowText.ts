import { z } from 'zod';

import { parseJson } from '@/utils/parse';

import { type RowText, UNREADABLE } from './keyValueStorage';
import { FORMAT, migrate } from './migrations';

const Envelope = z.object({ format: z.int().positive(), data: z.unknown() });

export type Reading<T> =
  | { state: 'found'; value: T }
  | { state: 'missing' }
  | { state: 'damaged'; text: string }
  /** Unreadable for now, or written by a newer version: never to be written over. */
  | { state: 'locked'; mayPass: boolean };

export function valueOf<T>(reading: Reading<T> | undefined): T | undefined {
  return reading?.state === 'found' ? reading.value : undefined;
}

export function decodeRow<T>(key: string, text: RowText, schema: z.ZodType<T>): Reading<T> {
  if (text === null) return { state: 'missing' };
  if (text === UNREADABLE) return { state: 'locked', mayPass: true };
  const envelope = Envelope.safeParse(parseJson(text)).data;
  if (envelope && envelope.format > FORMAT) return { state: 'locked', mayPass: false };
  const parsed = schema.safeParse(envelope && migrate(key, envelope.format, envelope.data));
  return parsed.success ? { state: 'found', value: parsed.data } : { state: 'damaged', text };
}

/** Undefined stands for no row, and gives null. */
export function encodeRow<T>(value: T | undefined, schema: z.ZodType<T>): string | null {
  return value === undefined ? null : JSON.stringify({ format: FORMAT, data: schema.encode(value) });
}
