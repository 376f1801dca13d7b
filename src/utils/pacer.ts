import { pause } from './time';

const SLICE_MS = 10;

/** Like `Array.map`, but lets the screen draw whenever a slice of time has gone by. */
export type PacedMap = <Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
) => Promise<Result[]>;

/** One clock runs through every call, so several short loops cannot add up to a long stretch. */
export function createPacedMap(): PacedMap {
  let sliceBegan = Date.now();
  return async (items, work) => {
    const results = [];
    for (const item of items) {
      if (Date.now() - sliceBegan >= SLICE_MS) {
        await pause(0);
        sliceBegan = Date.now();
      }
      results.push(work(item));
    }
    return results;
  };
}
