import * as v from '@badrap/valita';

import { PART_TITLES } from '@/lib/model/check';
import { oneOf } from '@/utils/one-of';

import { ANSWER, CHECK_ID, MEASURED, PART_ID, SCORED } from '../shapes';

/** The checks that format 1 had, in its order. Today's catalogue may have more. */
export const OLD_CATALOGUE = Object.entries({
  display: 'colours edges multitouch brightness uniformity',
  audio: 'speaker earpiece microphone playback wired bluetooth',
  camera: 'rear front lenses autofocus flash torch',
  battery: 'charge temperature voltage charging usb storage memory',
  connectivity: 'wifi mobile hotspot bluetooth gps nfc',
  sensors: 'accelerometer gyroscope compass proximity light barometer',
  controls: 'vibration buttons fingerprint face sdcard thermal',
}).flatMap(([group, names]) => names.split(' ').map((name) => `${group}.${name}`));

const SORTED = v.object({
  figures: MEASURED,
  parts: v.record(oneOf(['pass', 'fail', 'tried', 'not_tried', 'unavailable'])),
  unusable: oneOf(['frozen', 'implausible', 'absent']).optional(),
  /** The check was skipped when the phone had pre-filled Fail. */
  suggested: v.literal('fail').optional(),
});

/** Format 1 kept a check's parts and warnings among its figures. */
function sortMeasures(measured: Record<string, unknown> | null) {
  const { unusable, suggested, ...rest } = measured ?? {};
  const figures: typeof rest = {};
  const parts: typeof rest = {};
  for (const [key, value] of Object.entries(rest)) {
    if (key in PART_TITLES) parts[key] = value;
    else figures[key === 'writeTrial' ? 'testFile' : key] = value;
  }
  return SORTED.try({ figures, parts, unusable, suggested });
}

const OLD_RESULT = v.object({ ...ANSWER, measured: v.record().nullable().chain(sortMeasures) });

export const OLD_SCAN = v.object({
  ...SCORED,
  results: v.array(OLD_RESULT),
  /** What the phone should have had, and did not list when the scan started. */
  unreported: v.array(
    v.object({ checkId: CHECK_ID, partId: PART_ID.nullable(), reason: v.string() }),
  ),
});

export type OldResult = v.Infer<typeof OLD_RESULT>;
export type OldScan = v.Infer<typeof OLD_SCAN>;
