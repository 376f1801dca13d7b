export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Looks both ways, so that a clock set back neither frees a limit nor locks it for long. */
export function isWithin(periodMs: number, moment: string | number | null, now: number): boolean {
  return moment !== null && Math.abs(now - new Date(moment).getTime()) < periodMs;
}

export function toIso(moment: number): string {
  return new Date(moment).toISOString();
}

/** Lets the screen draw and respond before work goes on. A signal cuts the wait short. */
export function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, signal?.aborted ? 0 : ms);
    signal?.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });
}
