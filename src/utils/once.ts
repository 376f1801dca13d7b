/** Makes a value on first use, which keeps its cost out of start-up. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
