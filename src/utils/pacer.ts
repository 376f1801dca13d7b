import { pause } from './time';

const SLICE_MS = 10;

/** Lets the screen draw whenever a slice of time has gone by. One clock runs through all its work. */
export class Pacer {
  private sliceBegan = Date.now();
  private rest?: Promise<void>;

  /** Calls may overlap. */
  async run<Result>(work: () => Result): Promise<Awaited<Result>> {
    while (this.isSliceOver()) await (this.rest ??= this.startNextSlice());
    return await work();
  }

  async map<Item, Result>(items: readonly Item[], work: (item: Item) => Result): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (this.isSliceOver()) await this.startNextSlice();
      results.push(work(item));
    }
    return results;
  }

  private isSliceOver(): boolean {
    return Date.now() - this.sliceBegan >= SLICE_MS;
  }

  private async startNextSlice(): Promise<void> {
    await pause(0);
    this.sliceBegan = Date.now();
    this.rest = undefined;
  }
}
