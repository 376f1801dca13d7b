import { EntryHeading, entryKey, headingOf, HistoryEntry } from '@/domain/model/history';
import { Listeners } from '@/utils/Listeners';
import { fold } from '@/utils/text';
import { pause } from '@/utils/time';

import type { RowStore, Summary } from './rowStore';
import { valueOf } from './rowText';

const ENTRIES = 'history/';
const HEADINGS = 'heading/';
const ROWS_PER_READ = 50;

const HEADING: Summary<HistoryEntry, EntryHeading> = {
  keyOf: (key) => key.replace(ENTRIES, HEADINGS),
  schema: EntryHeading,
  of: headingOf,
};

export interface HistoryItem extends EntryHeading {
  key: string;
  searchText: string;
}

export interface HistoryList {
  status: 'loading' | 'ready' | 'failed';
  /** Pinned entries, then the rest, each newest first. */
  items: readonly HistoryItem[];
}

type Change = (entry?: HistoryEntry) => HistoryEntry | undefined;

/** The one owner of saved results: every screen that shows one reads it here, and changes it here. */
export class HistoryStore {
  /** The entries made or opened since start-up. Null is one that is known to be gone. */
  private readonly held = new Map<string, HistoryEntry | null>();
  private readonly drafts = new Set<string>();
  private readonly items = new Map<string, HistoryItem>();
  private readonly listeners = new Listeners();
  private status: HistoryList['status'] = 'loading';
  private loading?: Promise<void>;
  private snapshot?: HistoryList;

  readonly subscribe = this.listeners.subscribe;

  constructor(private readonly rows: RowStore) {}

  async read(key: string): Promise<HistoryEntry | undefined> {
    if (!this.held.get(key)) {
      const [reading] = await this.rows.read([ENTRIES + key], HistoryEntry);
      this.hold(key, this.held.get(key) ?? valueOf(reading));
    }
    return this.held.get(key) ?? undefined;
  }

  /** Undefined until it has been read; null when there is no such entry. */
  peek(key: string): HistoryEntry | null | undefined {
    return this.held.get(key);
  }

  save(entry: HistoryEntry): Promise<void> {
    this.held.set(entryKey(entry), entry);
    return this.change(entryKey(entry), () => entry);
  }

  /** Holds an entry that can be shown and revised, but is neither listed nor stored until it is kept. */
  draft(entry: HistoryEntry): void {
    this.drafts.add(entryKey(entry));
    this.hold(entryKey(entry), entry);
  }

  async keep(key: string): Promise<void> {
    const entry = this.held.get(key);
    if (this.drafts.delete(key) && entry) await this.save(entry);
  }

  /** It never brings back a deleted entry. `revision` must be pure, as it is applied to the stored row too. */
  revise(key: string, revision: (entry: HistoryEntry) => HistoryEntry): Promise<void> {
    return this.change(key, (entry) => entry && revision(entry));
  }

  setPinned(key: string, pinned: boolean): Promise<void> {
    return this.revise(key, (entry) => ({ ...entry, pinned }));
  }

  /** Resolves to what was removed, for Undo. */
  async remove(key: string): Promise<HistoryEntry | undefined> {
    let removed: HistoryEntry | undefined;
    await this.change(key, (entry) => void (removed = entry));
    return removed;
  }

  /** Resolves to whether the device took it. */
  async clear(): Promise<boolean> {
    // Headings go first, so that none outlives its entry.
    const cleared = await this.rows.removeAll([HEADINGS, ENTRIES]);
    if (cleared) {
      this.items.clear();
      for (const key of this.held.keys()) this.held.set(key, null);
    }
    this.announceList();
    return cleared;
  }

  /** Reads the list, which is done only when someone looks at it. */
  load(): Promise<void> {
    return (this.loading ??= this.readHeadings());
  }

  readonly list = (): HistoryList =>
    (this.snapshot ??= {
      status: this.status,
      items: [...this.items.values()].sort(
        (a, b) => Number(b.pinned) - Number(a.pinned) || (a.key < b.key ? 1 : -1),
      ),
    });

  private async readHeadings(): Promise<void> {
    try {
      const newestFirst = (await this.rows.keys(ENTRIES)).sort().reverse();
      for (let start = 0; start < newestFirst.length; start += ROWS_PER_READ) {
        const keys = newestFirst.slice(start, start + ROWS_PER_READ);
        for (const heading of await this.rows.readSummaries(keys, HistoryEntry, HEADING))
          this.enlist(heading);
        if (start === 0) this.announceList();
        // The newest page is drawn and can be used while the rest is read.
        if (start + ROWS_PER_READ < newestFirst.length) await pause(0);
      }
      this.status = 'ready';
    } catch {
      this.status = 'failed';
      this.loading = undefined;
    }
    this.announceList();
  }

  /** Screens see the change at once; the list sees it as it is written. */
  private async change(key: string, apply: Change): Promise<void> {
    if (!this.held.has(key)) await this.read(key);
    this.hold(key, apply(this.held.get(key) ?? undefined));
    if (this.drafts.has(key)) return;
    const applyAndList: Change = (stored) => {
      const entry = apply(stored);
      if (entry) this.enlist(headingOf(entry));
      else this.items.delete(key);
      this.announceList();
      return entry;
    };
    await this.rows.update(ENTRIES + key, HistoryEntry, applyAndList, HEADING);
  }

  private hold(key: string, entry: HistoryEntry | undefined): void {
    this.held.set(key, entry ?? null);
    this.listeners.notify();
  }

  private enlist(heading: EntryHeading): void {
    const key = entryKey(heading);
    this.items.set(key, { ...heading, key, searchText: fold(heading.words) });
  }

  private announceList(): void {
    this.snapshot = undefined;
    this.listeners.notify();
  }
}
