import type { BackgroundWork } from './types';

/** A closed page cannot run, so on the web checks catch up when the app opens. */
export const backgroundWork: BackgroundWork = {
  define: () => undefined,
  setEnabled: async () => undefined,
};
