import { checkById } from '@/data/checks';
import { type CheckId, PART_TITLES, type PartId } from '@/lib/model/check';
import { midSentence } from '@/utils/format';

/** For titles that are long, or whose "and" would read as two entries of a list. */
const SHORT_NAMES: Record<CheckId, string> = {
  'display.colours': 'screen pixels',
  'display.edges': 'touchscreen',
  'audio.playback': 'recording',
  'camera.lenses': 'lenses',
  'battery.charging': 'charging',
  'battery.usb': 'USB',
  'connectivity.hotspot': 'hotspot',
  'connectivity.gps': 'GPS',
  'controls.buttons': 'buttons',
  'controls.fingerprint': 'fingerprint',
};

/** As the middle of a sentence names these parts, or with none given, their whole check. */
export const namesOf = (checkId: CheckId, parts: PartId[] = []) =>
  parts.length > 0
    ? parts.map((part) => midSentence(PART_TITLES[part]))
    : [SHORT_NAMES[checkId] ?? midSentence(checkById(checkId).title)];
