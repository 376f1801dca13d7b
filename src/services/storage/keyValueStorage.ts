/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<unknown>;
  multiRemove(keys: string[]): Promise<unknown>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Stands for a row that the device would not hand over. */
export const UNREADABLE = Symbol('unreadable');
export type RowText = string | null | typeof UNREADABLE;

/** On Android one oversized row fails a whole multiGet, so a failed batch is read again row by row. */
export async function readTexts(storage: KeyValueStorage, keys: readonly string[]): Promise<RowText[]> {
  try {
    const texts = new Map(await storage.multiGet([...keys]));
    return keys.map((key) => texts.get(key) ?? null);
  } catch {
    return Promise.all(keys.map((key) => storage.getItem(key).catch((): RowText => UNREADABLE)));
  }
}
