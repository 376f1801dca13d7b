// Runs before anything is installed, so it uses only Node itself.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { dependencies, devDependencies } = readJson('package.json');

const isInstalled = ([name, version]) => {
  const manifest = `node_modules/${name}/package.json`;
  return existsSync(manifest) && readJson(manifest).version === version;
};

if (!Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  // `npm pack` leaves the lock file out.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: 'inherit' });
}
