import { checkById, CHECKS } from '@/data/checks';
import type { CheckId } from '@/lib/model/check';
import type { Measured } from '@/lib/model/measures';
import { type CheckRecord, partsOf } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';
import type { Availability, Verdict } from '@/lib/model/verdict';
import { type Exit, leaveCheck } from '@/lib/scan/leave-check';
import type { Observation } from '@/lib/scan/observation';
import { markTried } from '@/lib/scan/parts';
import { amendRecord, beginScan, concludeScan } from '@/lib/scan/transitions';

import { HINDRANCES, measuredOn, STORIES, type Story } from './sample-stories';

const MINUTE_MS = 60_000;
const CHECK_MS = 9_000;
export const SAMPLE_GAP_MS = (23 * 60 + 11) * MINUTE_MS;

const READY: Verdict = { kind: 'ready', reason: 'Available' };
/** By the id of a check or of a part. */
const NOT_READY: Record<string, Verdict> = {
  'sensors.barometer': { kind: 'not_fitted', reason: 'This phone has no pressure sensor.' },
  'controls.face': { kind: 'not_exposed', reason: 'This phone doesn’t let apps use face unlock.' },
  telephoto: { kind: 'not_fitted', reason: 'This phone has no telephoto lens.' },
  pad: { kind: 'could_not_tell', reason: 'Android doesn’t say whether a phone has a coil.' },
};

const availabilityIn = ({ unreported }: Story): Availability =>
  Object.fromEntries(
    CHECKS.map(({ id, parts = [] }) => {
      const whole = unreported?.[id] ?? NOT_READY[id] ?? READY;
      const byPart = parts.map((part) => [part.id, NOT_READY[part.id] ?? whole]);
      return [id, { ...whole, parts: Object.fromEntries(byPart) }];
    }),
  );

const tryFittedParts = (record: CheckRecord) =>
  partsOf(record)
    .filter(({ presence }) => presence === 'fitted')
    .reduce((tried, { id }) => markTried(tried, id, id === 'ultraWide' ? 'user' : 'phone'), record);

function playCheck(scan: Scan, checkId: CheckId, story: Story, measured: Measured = {}) {
  const at = scan.startedAt + (scan.plan.indexOf(checkId) + 1) * CHECK_MS;
  const flaw = story.flaws?.[checkId];
  const leave = (from: Scan, exit: Exit, seen: Partial<Observation>) => {
    const observation = { measured: {}, grounds: null, flaw, telling: Boolean(flaw), ...seen };
    return leaveCheck(from, { checkId, exit, observation, at });
  };

  const hindered = { hindrance: HINDRANCES[checkId] };
  if (story.timedOut?.includes(checkId)) {
    return leave(scan, { by: 'interruption', cause: 'timeout' }, hindered);
  }
  if (story.skipped?.includes(checkId) || story.unreported?.[checkId]) {
    return leave(scan, { by: 'answer', outcome: 'skipped' }, hindered);
  }

  const note = story.failed?.[checkId];
  const grounds = checkById(checkId).kind === 'auto' ? 'phone' : 'user';
  return leave(
    amendRecord(scan, checkId, (record) => ({ ...tryFittedParts(record), note: note ?? null })),
    { by: 'answer', outcome: note === undefined ? 'pass' : 'fail' },
    note === undefined ? { measured, grounds, telling: true } : { measured },
  );
}

function playOut(story: Story, place: number, now: number): Scan {
  const begun = beginScan({
    id: `sample-${String(place).padStart(2, '0')}`,
    now: now - 95 * MINUTE_MS - place * SAMPLE_GAP_MS,
    identity: { platform: 'android', model: 'Midrange A5', osVersion: 'Android 15' },
    availability: availabilityIn(story),
    picked: story.picked,
  });
  const measured = measuredOn(place);

  const played = begun.plan
    .slice(0, story.stoppedAfter)
    .reduce((scan, checkId) => playCheck(scan, checkId, story, measured[checkId]), begun);
  return concludeScan({ ...played, label: story.label ?? null });
}

export const sampleScans = (now: number) =>
  STORIES.map((story, place) => playOut(story, place, now));
