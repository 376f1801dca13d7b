import { failureKindOf } from '@/domain/model/failure';

import { liveChecks, type LiveSettings, MOST_SEARCHES, Skipped } from './checks';

/** Only the message: a transport error holds the request, and so the key. */
function wordsFor(error: unknown): string {
  return failureKindOf(error) === 'offline' ? 'The data service did not answer' : (error as Error).message;
}

/** Prints a line for each check, and resolves to whether none failed. */
export async function runLiveSuite(settings: LiveSettings, print: (line: string) => void): Promise<boolean> {
  if (!settings.videoApiKey) {
    print('Set EXPO_PUBLIC_VIDEO_API_KEY to a YouTube data key, in the environment or in .env.');
    print('To check a model too, set EXPO_PUBLIC_MODEL_URL and EXPO_PUBLIC_MODEL_NAME.');
    return false;
  }

  print(`This spends at most ${MOST_SEARCHES} searches: 2, unless YouTube is busy.`);
  let hasPassed = true;
  for (const [name, check] of Object.entries(liveChecks(settings))) {
    try {
      print(`ok    ${name}: ${await check()}`);
    } catch (error) {
      const isSkipped = error instanceof Skipped;
      hasPassed &&= isSkipped;
      print(`${isSkipped ? 'skip' : 'FAIL'}  ${name}: ${wordsFor(error)}`);
    }
  }
  return hasPassed;
}
