import { execSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { PATHS } from '@/navigation/paths';

type Env = Record<string, string>;

/** Runs an Expo command that needs no account or network, and returns what it printed. */
export function expo(command: string, env: Env = {}): string {
  return execSync(`npx expo ${command}`, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export function exportWeb(folder: string, env?: Env): void {
  // Metro caches inlined settings, so a changed one would be missed without --clear.
  expo(`export --platform web --clear --output-dir ${folder}`, env);
  // A page at every path lets any static server open a link, with no rewrite rule.
  const paths = Object.values(PATHS).flatMap((tab) =>
    typeof tab === 'string' ? tab : Object.values(tab.screens),
  );
  for (const path of paths.filter(Boolean))
    cpSync(join(folder, 'index.html'), join(folder, path, 'index.html'));
}
