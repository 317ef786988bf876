import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const ROOT = dirname(require.resolve('../../../package.json'));

const run = (script, args) =>
  execFileSync(process.execPath, ['--env-file=expo.env', require.resolve(script), ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const expo = (...args) => run('expo/bin/cli', args);

export const autolinking = (command, platform) =>
  JSON.parse(run('expo/bin/autolinking', [command, '--platform', platform, '--json']));

const scratchFolder = () => mkdtempSync(join(tmpdir(), 'onceover-'));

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

/** Bundles the shipping entry, and answers the bundle's size and the files that went into it. */
export function exportBundle(platform, ...flags) {
  const folder = scratchFolder();
  const readJson = (path) => JSON.parse(readFileSync(join(folder, path), 'utf8'));
  try {
    expo('export', '--platform', platform, '--source-maps', '--output-dir', folder, ...flags);
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    return { sources, megabytes: statSync(join(folder, bundle)).size / 1e6 };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
