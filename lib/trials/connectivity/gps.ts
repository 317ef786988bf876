import { GPS_LIMIT_S } from '@/constants/limits';
import { describeMeasured, type Measured } from '@/lib/model/measures';
import type { LocationEvent } from '@/lib/phone/sessions';

import { doubtful, linkTo, passing, waiting } from '../findings';
import type { Contact, Scene } from '../scene';
import type { Trial } from '../trial';

/** Where the system hides a fix's source, Wi-Fi and masts are rarely this exact. */
const SATELLITE_ACCURACY_M = 20;
const CLOCK_SLACK_MS = 1_000;

const LOOKING = waiting('Looking for satellites', 'It is quickest under open sky.', {
  hindrance: 'No satellite fix came.',
});
const STILL_LOOKING = waiting(
  LOOKING.title,
  'The position so far may be from Wi-Fi. Go outdoors and walk a few steps.',
  { hindrance: 'The only position found may have been from Wi-Fi.' },
);

type Fix = Extract<LocationEvent, { type: 'fix' }>;

/** The source of a fix that shows the receiver working now: not cached, mocked or from Wi-Fi. */
function provenSource({ source, accuracyM, ageMs, hasSpeed }: Fix, listenedMs: number) {
  if (!(accuracyM > 0 && ageMs <= listenedMs + CLOCK_SLACK_MS)) return undefined;
  if (source === 'satellites') return source;
  return source === 'hidden' && hasSpeed && accuracyM <= SATELLITE_ACCURACY_M ? source : undefined;
}

const fixScene = ({ accuracyM, timeToFixS }: Measured, contact: Contact, blips = 0): Scene => ({
  surface: 'radar',
  contact,
  blips,
  readouts: describeMeasured({ accuracyM, timeToFixS }),
});

export const findPosition: Trial = {
  idle: fixScene({}, 'idle'),
  recall: ({ measured }) => fixScene(measured, 'idle'),
  async run(rig) {
    let listeningSince: number | undefined;
    let satellites: number | undefined;
    let state = 'searching' as 'searching' | 'fixed' | 'approximate';

    function onFix(fix: Fix) {
      const listenedMs = listeningSince === undefined ? 0 : rig.now() - listeningSince;
      const fixSource = provenSource(fix, listenedMs);
      if (!fixSource) return rig.report(fix.source === 'hidden' ? STILL_LOOKING : LOOKING);

      state = 'fixed';
      const measured = {
        accuracyM: Math.ceil(fix.accuracyM),
        timeToFixS: listenedMs / 1000,
        fixSource,
      };
      rig.measure(measured);
      rig.show(fixScene(measured, 'found', satellites));
      rig.report(passing('The phone found a fresh position.'));
    }

    function onApproximate() {
      state = 'approximate';
      const remedy = 'That can’t show whether GPS works. Allow precise location in settings.';
      rig.show(findPosition.idle);
      rig.report(
        doubtful('Only a rough location is allowed', remedy, {
          ...linkTo(rig, 'appSettings'),
          hindrance: 'Only a rough location was allowed.',
        }),
      );
    }

    rig.report(LOOKING);
    const receiver = await rig.open('location', null, (event) => {
      if (state !== 'searching') return;
      if (event.type === 'satellites') satellites = event.inView;
      else if (event.type === 'fix') onFix(event);
      else onApproximate();
    });
    listeningSince = rig.now();

    for (let secondsLeft = GPS_LIMIT_S; state === 'searching'; secondsLeft--) {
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
    // A rough session holds no receiver, and keeping it restarts the check after a visit.
    if (state === 'fixed') await receiver.release();
  },
};
