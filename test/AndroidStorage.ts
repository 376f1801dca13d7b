import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const MAX_READABLE_ROW = 2 * 1024 * 1024;

const bytesOf = (key: string, value: string | undefined): number =>
  value === undefined ? 0 : Buffer.byteLength(key + value);

/** AsyncStorage with Android's limits, which can also be made to fail or to die. */
export class AndroidStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();
  bytes = 0;
  capacity = 6 * 1024 * 1024;
  bytesRead = 0;
  writes = 0;
  /** Once this many writes are done, none takes effect, as if the app had been killed. */
  diesAfter = Infinity;
  unreadable: (key: string) => boolean = () => false;

  constructor(rows: Iterable<readonly [string, string]> = []) {
    for (const [key, value] of rows) this.put(key, value);
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.rows.get(key);
    if (this.unreadable(key) || bytesOf(key, value) > MAX_READABLE_ROW)
      throw new Error('Row too big to fit into CursorWindow');
    this.bytesRead += bytesOf(key, value);
    return value ?? null;
  }

  multiGet(keys: string[]): Promise<[string, string | null][]> {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async multiSet(rows: [string, string][]): Promise<void> {
    this.countWrite();
    const growth = rows.reduce(
      (total, [key, value]) => total + bytesOf(key, value) - bytesOf(key, this.rows.get(key)),
      0,
    );
    if (growth > 0 && this.bytes + growth > this.capacity) throw new Error('database or disk is full');
    for (const [key, value] of rows) this.put(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    this.countWrite();
    for (const key of keys) this.put(key, undefined);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = [...this.rows.keys()];
    this.bytesRead += Buffer.byteLength(keys.join(''));
    return keys;
  }

  keysUnder(prefix: string): string[] {
    return [...this.rows.keys()].filter((key) => key.startsWith(prefix));
  }

  put(key: string, value: string | undefined): void {
    this.bytes += bytesOf(key, value) - bytesOf(key, this.rows.get(key));
    if (value === undefined) this.rows.delete(key);
    else this.rows.set(key, value);
  }

  private countWrite(): void {
    if (this.writes >= this.diesAfter) throw new Error('The app is gone');
    this.writes++;
  }
}
