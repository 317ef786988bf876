import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const ROOT = dirname(require.resolve('../../../package.json'));

const run = (script, args) =>
  execFileSync(process.execPath, ['--env-file=expo.env', require.resolve(script), ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const expo = (...args) => run('expo/bin/cli', args);

export const autolinking = (command, platform) =>
  JSON.parse(run('expo/bin/autolinking', [command, '--platform', platform, '--json']));

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'onceover-'));

/** Generates the native project in a scratch copy, so that the working tree stays as it is. */
export function prebuild(platform) {
  const folder = scratchFolder();
  for (const file of ['app.json', 'package.json'])
    copyFileSync(join(ROOT, file), join(folder, file));
  for (const name of ['assets', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(join(ROOT, name), join(folder, name), 'junction');
  }
  expo('prebuild', folder, '--platform', platform, '--no-install');
  return folder;
}
