import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { install } from '@sinonjs/fake-timers';

import { describeMiss, isRight, parseCases, type Result, sumUp } from './cases';
import { parseRecording } from './recordings';
import { replay } from './replay';

function load<Content>(path: string, parse: (bytes: Buffer) => Content) {
  try {
    return parse(readFileSync(path));
  } catch (error) {
    throw new Error(`Can’t use ${path}: ${(error as Error).message}`);
  }
}

async function main([list, filter = '']: string[]) {
  if (!list) throw new Error('Usage: npm run replay -- PATH/cases.json [part of a file or check]');
  // npm runs a script from the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', list);
  const cases = load(path, (bytes) => parseCases(bytes.toString())).filter(({ file, check }) =>
    `${file} ${check}`.includes(filter),
  );
  if (cases.length === 0) throw new Error(`No case matches “${filter}”.`);

  const clock = install({
    now: Date.now(),
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  });
  const results: Result[] = [];
  for (const each of cases) {
    const file = resolve(dirname(path), each.file);
    const moments = load(file, (bytes) => parseRecording(file, bytes));
    const result = { ...each, ...(await replay(each, moments, clock.tickAsync)) };
    if (!isRight(result)) console.log(describeMiss(result));
    results.push(result);
  }
  console.log(sumUp(results));
  process.exitCode = results.every(isRight) ? 0 : 1;
}

// Until the last line is printed, any way of ending is a failure.
process.exitCode = 2;
main(process.argv.slice(2)).catch((error: Error) => console.error(error.message));
