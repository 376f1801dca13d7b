import fc from 'fast-check';

import { closeTestApps } from './testApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

fc.configureGlobal({ seed: 2027, numRuns: 200 });

afterEach(() => {
  closeTestApps();
  jest.restoreAllMocks();
});
