import type { CheckId } from '@/lib/model/check';
import { type Flaw, RESTART_ADVICE } from '@/lib/model/flaw';
import type { Measured } from '@/lib/model/measures';
import type { Verdict } from '@/lib/model/verdict';

/** Whatever a story does not name passes. */
export interface Story {
  label?: string;
  picked?: CheckId[];
  /** The failed checks, each with its note. */
  failed?: Record<CheckId, string | null>;
  skipped?: CheckId[];
  timedOut?: CheckId[];
  flaws?: Record<CheckId, Flaw>;
  /** These checks are skipped. */
  unreported?: Record<CheckId, Verdict>;
  stoppedAfter?: number;
}

const NO_ACCESSORIES = ['audio.wired', 'audio.bluetooth', 'battery.usb', 'connectivity.hotspot'];

const NEEDS_REAR_CAMERA: Verdict = {
  kind: 'not_reported',
  reason: 'This needs the rear camera, but the phone doesn’t report it. That can mean a fault.',
  cause: 'camera.rear',
};

/** Newest first. The first nine cover every headline. */
export const STORIES: Story[] = [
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
    skipped: ['battery.charging', 'sensors.compass', ...NO_ACCESSORIES],
    flaws: {
      'audio.microphone': { kind: 'no_reading', seen: 'Gave only silence.' },
      'sensors.compass': { kind: 'frozen', seen: 'Its reading never changed.' },
    },
  },
  {
    label: 'Battery only',
    picked: ['battery.charge', 'battery.temperature', 'battery.voltage', 'battery.charging'],
  },
  { picked: ['audio.wired', 'audio.bluetooth'], skipped: NO_ACCESSORIES },
  {
    label: 'Camera went dark',
    unreported: {
      'camera.rear': {
        kind: 'not_reported',
        reason:
          'This model should have a rear camera, but the phone doesn’t report it. That can mean a fault.',
      },
      'camera.lenses': NEEDS_REAR_CAMERA,
      'camera.autofocus': NEEDS_REAR_CAMERA,
      'camera.flash': NEEDS_REAR_CAMERA,
      'camera.torch': NEEDS_REAR_CAMERA,
    },
    skipped: NO_ACCESSORIES,
    timedOut: ['sensors.gyroscope', 'connectivity.gps'],
    flaws: {
      'sensors.gyroscope': { kind: 'no_reading', seen: 'Gave no reading.', advice: RESTART_ADVICE },
    },
  },
  { label: 'Monthly check', failed: { 'camera.flash': null }, timedOut: ['connectivity.gps'] },
  { skipped: NO_ACCESSORIES, stoppedAfter: 30 },
  { label: 'Cameras', picked: ['camera.rear', 'camera.front', 'camera.lenses', 'camera.torch'] },
  { label: 'The day I bought it', skipped: ['connectivity.mobile', ...NO_ACCESSORIES] },
];

/** Why a check went untested, where the phone could tell. */
export const HINDRANCES: Record<CheckId, string> = {
  'audio.wired': 'No headphones were plugged in.',
  'audio.bluetooth': 'No headphones were connected.',
  'battery.charging': 'No charger was connected.',
  'connectivity.mobile': 'There was no SIM in the phone.',
  'connectivity.gps': 'No position was found.',
  'connectivity.nfc': 'NFC is switched off.',
};

/** `drift` is a small whole number that makes one day's readings differ from the next. */
export const measuredOn = (drift: number): Record<CheckId, Measured> => ({
  'display.edges': { cellsHit: 46, cellsMissed: 0 },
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
