import type { CheckId, PartId } from '@/lib/model/check';
import { type Flaw, RESTART_ADVICE } from '@/lib/model/flaw';
import type { Platform } from '@/lib/model/hardware';
import { describeMeasured, type Measured } from '@/lib/model/measures';
import { THERMAL_LEVELS } from '@/lib/model/measures/thermal-levels';
import { blankRecord, type CheckRecord, type PartRecord } from '@/lib/model/record';

import type { OldResult } from './old-scan';

const OLD_LIMIT_C = 45;

/** The parts whose trying the phone could not see for itself. */
const ON_USERS_WORD: Record<Platform, string[]> = {
  android: ['ultraWide', 'telephoto'] satisfies PartId[],
  ios: ['cable', 'pad'] satisfies PartId[],
};

const textOf = (figures: Measured) => describeMeasured(figures)[0]?.text;

/** What the phone pre-filled Fail for. Answering a check again could lose all but its figures. */
function failureIn({ checkId, outcome, source, measured }: OldResult): Flaw | undefined {
  const { tempC = 0, testFile, thermalLevel, cardState } = measured.figures;
  const failure = (seen: string): Flaw => ({
    kind: checkId === 'battery.temperature' ? 'over_limit' : 'failure',
    seen,
  });

  if (tempC > OLD_LIMIT_C && measured.unusable !== 'implausible') {
    return failure(`${textOf({ tempC })}, over the ${OLD_LIMIT_C}\u00A0°C limit.`);
  }
  if (testFile === 'corrupt') return failure('The test file came back changed.');
  if (cardState === 'unreadable') return failure('The phone couldn’t read the card.');
  if (thermalLevel && THERMAL_LEVELS[thermalLevel].tooHot) {
    return failure('The phone said that it was overheating.');
  }
  if (measured.suggested || (outcome === 'fail' && source === 'phone')) {
    return failure('The phone measured a fault.');
  }
}

function silenceOf(checkId: CheckId): Flaw {
  const flaw = (kind: Flaw['kind'], seen: string) => ({ kind, seen, advice: RESTART_ADVICE });
  if (checkId.startsWith('camera.')) return flaw('wont_open', 'The camera didn’t open.');
  return flaw('no_reading', checkId.startsWith('audio.') ? 'Gave no sound.' : 'Gave no reading.');
}

/** These also stand still on a healthy phone, if nobody covers or turns it. */
const mayHaveBeenIdle = ({ checkId, outcome, measured }: OldResult) =>
  outcome !== 'fail' &&
  (['sensors.light', 'sensors.proximity'].includes(checkId) || measured.figures.peakTurn === 0);

/** A flaw, or the sentence of a hindrance where the part may not be to blame. */
function troubleIn(result: OldResult): Flaw | string | undefined {
  const { checkId, skipReason, measured } = result;
  if (measured.unusable === 'frozen') {
    return mayHaveBeenIdle(result)
      ? 'Its reading never changed. It may not have been tried.'
      : { kind: 'frozen', seen: 'Its reading never changed.' };
  }
  if (measured.unusable === 'implausible') {
    const figure = textOf(measured.figures);
    const seen = `Gave a reading that can’t be right${figure ? `: ${figure}` : ''}.`;
    return { kind: 'implausible', seen };
  }
  if (measured.unusable === 'absent') return silenceOf(checkId);
  if (skipReason === 'timeout') {
    return checkId === 'connectivity.gps' ? 'No position was found in time.' : silenceOf(checkId);
  }
}

function partsIn({ measured }: OldResult, platform: Platform) {
  const parts = Object.entries(measured.parts).map(([id, state]): [string, PartRecord] => {
    const wasTried = state === 'pass' || state === 'tried';
    const witness = ON_USERS_WORD[platform].includes(id) ? 'user' : 'phone';
    // Android never says whether a phone has a coil.
    const unsure = id === 'pad' && platform === 'android' && !wasTried;
    return [
      id,
      {
        presence: state === 'unavailable' ? state : unsure ? 'unsure' : 'fitted',
        tried: wasTried ? witness : null,
        outcome: state === 'pass' || state === 'fail' ? state : null,
      },
    ];
  });
  return Object.fromEntries(parts);
}

export function upgradeResult(result: OldResult, platform: Platform): CheckRecord {
  const { checkId, outcome, measured } = result;
  const record = {
    ...blankRecord(checkId),
    ...result,
    measured: measured.figures,
    parts: partsIn(result, platform),
  };

  // A pass needed a good reading, which clears whatever was noted before it.
  if (outcome === 'pass') {
    const namedByUser = platform === 'ios' && checkId === 'battery.charging';
    const source = namedByUser ? 'user' : (result.source ?? 'user');
    return { ...record, source, grounds: source };
  }

  const trouble = troubleIn(result);
  return {
    ...record,
    flaws: [failureIn(result), trouble].filter((found) => typeof found === 'object'),
    hindrance: typeof trouble === 'string' ? trouble : null,
  };
}
