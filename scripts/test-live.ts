import { existsSync } from 'node:fs';

import { runLiveSuite } from '@test/live/runLiveSuite';

async function main(): Promise<void> {
  // As in a build, the first to set a value wins, and the environment comes before both.
  for (const file of ['.env.local', '.env']) if (existsSync(file)) process.loadEnvFile(file);
  const { env } = await import('@/config/env');
  const phrase = process.argv.slice(2).join(' ') || 'minecraft';
  const hasPassed = await runLiveSuite(
    { ...env, modelKey: process.env.MODEL_KEY ?? '', phrase },
    console.log,
  );
  process.exitCode = hasPassed ? 0 : 1;
}

void main();
