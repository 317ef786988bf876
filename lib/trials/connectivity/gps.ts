import { GPS_LIMIT_S } from '@/constants/limits';
import { describeMeasured } from '@/lib/model/measures';
import type { LocationEvent } from '@/lib/phone/sessions';

import { doubtful, linkTo, passing, waiting } from '../findings';
import type { Trial } from '../trial';

/** Where the system hides a fix's source, Wi-Fi and masts are rarely this exact. */
const SATELLITE_ACCURACY_M = 20;
const CLOCK_SLACK_MS = 1_000;

type Fix = Extract<LocationEvent, { type: 'fix' }>;

/** The source of a fix that shows the receiver working now: not cached, mocked or from Wi-Fi. */
function provenSource({ source, accuracyM, ageMs }: Fix, listenedMs: number) {
  if (!(accuracyM > 0 && ageMs <= listenedMs + CLOCK_SLACK_MS)) return undefined;
  if (source === 'satellites') return source;
  return source === 'hidden' && accuracyM <= SATELLITE_ACCURACY_M ? source : undefined;
}

export const findPosition: Trial = {
  idle: { surface: 'radar', contact: 'idle', blips: 0, readouts: [] },
  async run(rig) {
    let listeningSince: number | undefined;
    let satellites: number | undefined;
    let searching = true;

    function onFix(fix: Fix) {
      const listenedMs = Date.now() - (listeningSince ?? Date.now());
      const fixSource = provenSource(fix, listenedMs);
      if (!fixSource) return;

      searching = false;
      const figures = { accuracyM: Math.ceil(fix.accuracyM), timeToFixS: listenedMs / 1000 };
      const readouts = describeMeasured(figures);
      rig.measure({ ...figures, fixSource });
      rig.show({ surface: 'radar', contact: 'found', blips: satellites ?? 0, readouts });
      rig.report(passing('The phone found a fresh position.'));
    }

    function onApproximate() {
      searching = false;
      const remedy = 'That can’t show whether GPS works. Allow precise location in settings.';
      rig.show(findPosition.idle);
      rig.report(doubtful('Only a rough location is allowed', remedy, linkTo(rig, 'appSettings')));
    }

    rig.report(waiting('Looking for satellites', 'It is quickest under open sky.'));
    await rig.open('location', null, (event) => {
      if (!searching) return;
      if (event.type === 'satellites') satellites = event.inView;
      else if (event.type === 'fix') onFix(event);
      else onApproximate();
    });
    listeningSince = Date.now();

    for (let secondsLeft = GPS_LIMIT_S; searching; secondsLeft--) {
      if (secondsLeft === 0) return rig.end('timeout');
      const readouts = [
        ...(satellites === undefined
          ? []
          : [{ label: 'Satellites', figure: `${satellites}`, unit: '' }]),
        { label: 'Time left', figure: `${secondsLeft}`, unit: 's' },
      ];
      rig.show({ surface: 'radar', contact: 'seeking', blips: satellites ?? 0, readouts });
      await rig.wait(1000);
    }
  },
};
