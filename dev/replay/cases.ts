import * as v from '@badrap/valita';

import { CHECKS } from '@/data/checks';
import { oneOf } from '@/utils/one-of';

import { type PhoneName, PHONES } from '../phones';

/** How a check came out. */
export interface Replayed {
  everOffered: boolean;
  /** These are as they stood at the last sample. */
  offered: boolean;
  flaws: string[];
  title: string;
}

const isClean = ({ flaws }: Replayed) => flaws.length === 0;

const EXPECTATIONS = {
  pass: (end) => end.offered && isClean(end),
  wait: (end) => !end.everOffered && isClean(end),
  'no-blame': isClean,
  fault: (end) => !end.everOffered && !isClean(end),
  'no-pass': (end) => !end.everOffered,
} satisfies Record<string, (end: Replayed) => boolean>;

const CASE = v.object({
  file: v.string(),
  phone: oneOf(Object.keys(PHONES) as PhoneName[]),
  check: oneOf(CHECKS.map(({ id }) => id)),
  expect: oneOf(Object.keys(EXPECTATIONS) as (keyof typeof EXPECTATIONS)[]),
});

export type Case = v.Infer<typeof CASE>;

export function parseCases(json: string): Case[] {
  const cases = v.array(CASE).parse(JSON.parse(json), { mode: 'strip' });
  if (cases.length === 0) throw new Error('It lists no cases.');
  return cases;
}

export type Result = Case & Replayed;

export const isRight = (result: Result) => EXPECTATIONS[result.expect](result);

export function describeMiss({ file, check, expect, everOffered, offered, flaws, title }: Result) {
  const pass = offered ? 'offered' : everOffered ? 'offered, then withdrawn' : 'never offered';
  const flaw = flaws.length ? `flaw “${flaws.join(' ')}”` : 'no flaw';
  return `${file} ${check}: expected ${expect}; Pass ${pass}, ${flaw}, ended on “${title}”`;
}

export function sumUp(results: Result[]) {
  const isBroken = ({ expect }: Case) => expect === 'fault' || expect === 'no-pass';
  const right = results.filter(isRight).length;
  const passed = results.filter((result) => isBroken(result) && result.everOffered).length;
  const blamed = results.filter((result) => !isBroken(result) && !isClean(result)).length;
  return `${right} of ${results.length} right, ${passed} broken passed, ${blamed} healthy blamed`;
}
