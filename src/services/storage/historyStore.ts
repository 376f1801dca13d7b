import { EntryHeading, entryKey, HistoryEntry } from '@/domain/model/history';
import { fold } from '@/utils/text';
import { pause } from '@/utils/time';

import { type RowStore, valueOf } from './rowStore';

const PREFIX = 'history/';
const ROWS_PER_READ = 100;

export interface HistoryItem extends EntryHeading {
  key: string;
  searchText: string;
}

export interface HistoryList {
  status: 'loading' | 'ready' | 'failed';
  /** Pinned entries, then the rest, each newest first. */
  items: readonly HistoryItem[];
}

/** One row per entry. Saving touches only its own row, and the list is read only when someone looks at it. */
export class HistoryStore {
  private readonly items = new Map<string, HistoryItem>();
  private readonly listeners = new Set<() => void>();
  private status: HistoryList['status'] = 'loading';
  private loading?: Promise<void>;
  private snapshot?: HistoryList;

  constructor(private readonly rows: RowStore) {}

  async read(key: string): Promise<HistoryEntry | undefined> {
    return valueOf((await this.rows.read([PREFIX + key], HistoryEntry))[0]);
  }

  save(entry: HistoryEntry): Promise<void> {
    return this.change(entryKey(entry), (stored) => ({ ...entry, pinned: stored?.pinned ?? entry.pinned }));
  }

  /** Like save, but never brings back an entry that was deleted meanwhile. */
  revise(entry: HistoryEntry): Promise<void> {
    return this.change(entryKey(entry), (stored) => stored && { ...entry, pinned: stored.pinned });
  }

  setPinned(key: string, pinned: boolean): Promise<void> {
    return this.change(key, (stored) => stored && { ...stored, pinned });
  }

  /** Resolves to what was removed, for Undo. */
  async remove(key: string): Promise<HistoryEntry | undefined> {
    let removed: HistoryEntry | undefined;
    await this.change(key, (stored) => void (removed = stored));
    return removed;
  }

  /** Resolves to whether the device took it. */
  async clear(): Promise<boolean> {
    const cleared = await this.rows.removeAll(PREFIX);
    if (cleared) this.items.clear();
    this.announce();
    return cleared;
  }

  load(): Promise<void> {
    return (this.loading ??= this.readHeadings());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly list = (): HistoryList =>
    (this.snapshot ??= {
      status: this.status,
      items: [...this.items.values()].sort(
        (a, b) => Number(b.pinned) - Number(a.pinned) || (a.key < b.key ? 1 : -1),
      ),
    });

  private async readHeadings(): Promise<void> {
    try {
      const newestFirst = (await this.rows.keys(PREFIX)).sort().reverse();
      for (let start = 0; start < newestFirst.length; start += ROWS_PER_READ) {
        const readings = await this.rows.read(newestFirst.slice(start, start + ROWS_PER_READ), EntryHeading);
        for (const heading of readings.map(valueOf)) if (heading) this.enlist(heading);
        if (start === 0) this.announce();
        // The newest page is drawn and can be used while the rest is read.
        if (start + ROWS_PER_READ < newestFirst.length) await pause(0);
      }
      this.status = 'ready';
    } catch {
      this.status = 'failed';
      this.loading = undefined;
    }
    this.announce();
  }

  private async change(
    key: string,
    apply: (stored?: HistoryEntry) => HistoryEntry | undefined,
  ): Promise<void> {
    await this.rows.update(PREFIX + key, HistoryEntry, (stored) => {
      const entry = apply(stored);
      if (entry) this.enlist(EntryHeading.parse(entry));
      else this.items.delete(key);
      this.announce();
      return entry;
    });
  }

  private enlist(heading: EntryHeading): void {
    const key = entryKey(heading);
    this.items.set(key, { ...heading, key, searchText: fold(`${heading.title} ${heading.input}`) });
  }

  private announce(): void {
    this.snapshot = undefined;
    this.listeners.forEach((listener) => listener());
  }
}
