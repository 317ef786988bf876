import { CHECKS } from '@/data/checks';
import type { CheckId } from '@/lib/model/check';
import type { Measured } from '@/lib/model/measures';
import type { CheckRecord } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';
import type { Availability, Verdict } from '@/lib/model/verdict';
import { beginScan, concludeScan, amendRecord } from '@/lib/scan/transitions';

const MINUTE_MS = 60_000;
const CHECK_MS = 9_000;
export const SAMPLE_GAP_MS = (23 * 60 + 11) * MINUTE_MS;

interface Story {
  label?: string;
  picked?: CheckId[];
  /** The failed checks, each with its note. */
  failed?: Record<CheckId, string | null>;
  skipped?: CheckId[];
  stoppedAfter?: number;
}

const NO_ACCESSORIES = ['audio.wired', 'audio.bluetooth', 'battery.usb', 'connectivity.hotspot'];

/** Newest first. */
const STORIES: Story[] = [
  {
    label: 'After the drop',
    failed: {
      'audio.speaker': 'Crackles above half volume',
      'sensors.proximity': 'The screen stays on at my ear',
    },
    skipped: [...NO_ACCESSORIES, 'connectivity.nfc'],
  },
  { label: 'Before the drop', failed: { 'sensors.proximity': null }, skipped: NO_ACCESSORIES },
  {
    label: 'Earpiece again',
    picked: ['audio.earpiece', 'audio.wired'],
    failed: { 'audio.earpiece': 'Very faint, even at full volume' },
  },
  {
    failed: { 'display.uniformity': 'Pink tint along the top', 'audio.earpiece': null },
    skipped: NO_ACCESSORIES,
    stoppedAfter: 17,
  },
  { label: 'Back from the repair shop' },
  {
    label: 'Left out in the rain',
    failed: {
      'display.colours': 'Water mark in the lower corner',
      'display.uniformity': null,
      'audio.speaker': 'Muffled',
      'audio.microphone': null,
      'audio.playback': null,
      'camera.rear': 'Mist inside the lens',
      'camera.autofocus': null,
      'controls.vibration': 'Rattles',
    },
    skipped: ['battery.charging', ...NO_ACCESSORIES],
  },
  {
    label: 'Battery only',
    picked: ['battery.charge', 'battery.temperature', 'battery.voltage', 'battery.charging'],
  },
  { picked: ['audio.wired', 'audio.bluetooth'], skipped: NO_ACCESSORIES },
  { label: 'Monthly check', failed: { 'camera.flash': null }, skipped: ['connectivity.gps'] },
  { skipped: NO_ACCESSORIES, stoppedAfter: 30 },
  { label: 'Cameras', picked: ['camera.rear', 'camera.front', 'camera.lenses', 'camera.torch'] },
  { label: 'The day I bought it', skipped: ['connectivity.mobile', ...NO_ACCESSORIES] },
];

const MISSING: Record<CheckId, Verdict> = {
  'sensors.barometer': { kind: 'not_fitted', reason: 'This phone has no pressure sensor.' },
  'controls.face': { kind: 'not_exposed', reason: 'This phone doesn’t let apps use face unlock.' },
};

/** `drift` is a small whole number that makes one day's readings differ from the next. */
const readingsOf = (drift: number): Record<CheckId, Measured> => ({
  'display.edges': { cellsHit: 44, cellsMissed: 0 },
  'display.multitouch': { peakTouches: 2 + (drift % 4) },
  'audio.speaker': { route: 'speaker' },
  'audio.earpiece': { route: 'earpiece' },
  'audio.playback': { recordedS: 3 },
  'battery.charge': { chargePercent: 82 - 5 * drift, chargeState: 'unplugged' },
  'battery.temperature': { tempC: (312 - 6 * drift) / 10 },
  'battery.voltage': { voltageMv: 4112 - 37 * drift },
  'battery.storage': { freeBytes: 61.4e9 + 7e8 * drift, totalBytes: 128e9, testFile: 'intact' },
  'battery.memory': { availableBytes: 3.1e9 - 2e8 * (drift % 5), totalBytes: 7.6e9 },
  'connectivity.bluetooth': { devicesFound: 3 + (drift % 6) },
  'connectivity.gps': { accuracyM: 5 + drift, timeToFixS: 4.5 + drift, fixSource: 'satellites' },
  'sensors.accelerometer': { gravityG: (99 + (drift % 3)) / 100 },
  'sensors.gyroscope': { peakTurn: (18 + drift) / 10 },
  'sensors.compass': { fieldMicrotesla: 44 + (drift % 7) },
  'sensors.light': { minLux: drift % 4, maxLux: 240 + 35 * drift },
  'controls.sdcard': { cardState: 'mounted' },
  'controls.thermal': { thermalLevel: 'none' },
});

function playOut(story: Story, place: number, now: number): Scan {
  const availability: Availability = Object.fromEntries(
    CHECKS.map(({ id }) => [id, { kind: 'ready', reason: 'Available', parts: {}, ...MISSING[id] }]),
  );
  const begun = beginScan({
    id: `sample-${String(place).padStart(2, '0')}`,
    now: now - 95 * MINUTE_MS - place * SAMPLE_GAP_MS,
    identity: { platform: 'android', model: 'Midrange A5', osVersion: 'Android 15' },
    availability,
    picked: story.picked,
  });
  const readings = readingsOf(place);

  const results = CHECKS.filter(({ id }) => begun.plan.includes(id))
    .slice(0, story.stoppedAfter)
    .map(({ id: checkId, kind }, index): Partial<CheckRecord> & { checkId: CheckId } => {
      const at = begun.startedAt + (index + 1) * CHECK_MS;
      if (story.skipped?.includes(checkId)) {
        return { checkId, at, outcome: 'skipped', skipReason: 'user' };
      }
      const note = story.failed?.[checkId];
      const measured = readings[checkId] ?? {};
      return note === undefined
        ? { checkId, at, measured, outcome: 'pass', source: kind === 'auto' ? 'phone' : 'user' }
        : { checkId, at, measured, outcome: 'fail', source: 'user', note };
    });

  return concludeScan(
    results.reduce<Scan>(
      (scan, result) => amendRecord(scan, result.checkId, (record) => ({ ...record, ...result })),
      { ...begun, label: story.label ?? null },
    ),
  );
}

export const sampleScans = (now: number) =>
  STORIES.map((story, place) => playOut(story, place, now));
