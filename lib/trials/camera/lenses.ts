import type { ExtraLens } from '@/data/iphone-models';
import { type CheckRecord, hasFlaw, wasTried } from '@/lib/model/record';
import type { VerdictKind } from '@/lib/model/verdict';

import { asking, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Action, Rig, Trial } from '../trial';
import { openCamera } from './camera';

const NAMES = { ultraWide: 'ultra-wide', telephoto: 'telephoto' };
const LENSES = Object.keys(NAMES) as ExtraLens[];

const lensesOfKind = (rig: Rig, ...kinds: VerdictKind[]) =>
  LENSES.filter((lens) => kinds.some((kind) => kind === rig.verdict.parts[lens]?.kind));

const offer = (lenses: ExtraLens[], tryLens: (lens: ExtraLens) => Promise<void>): Action[] =>
  lenses.map((lens) => ({ label: `Try ${NAMES[lens]}`, part: lens, onPress: () => tryLens(lens) }));

function recall(record: CheckRecord): Scene {
  const drawn = LENSES.filter((lens) => record.parts[lens]?.presence !== 'unavailable');
  return { surface: 'lenses', tried: drawn.map((lens) => wasTried(record, lens)) };
}

/** Only a flawed lens can clear its flaw, but one that keeps throwing must not block the other. */
function mostInDoubt(lenses: ExtraLens[], record: CheckRecord) {
  const flawed = lenses.find((lens) => record.flaws.some(({ part }) => part === lens));
  const untried = lenses.find((lens) => lens !== flawed && !wasTried(record, lens));
  return (hasFlaw(record, 'wont_open') && untried) || flawed;
}

/** `last` outlasts a run, so that Retry and a return to the app open the same lens. */
async function previewEach(rig: Rig, last: { lens?: ExtraLens }) {
  // A lens that may not be there must not end the check for one that is.
  const listed = lensesOfKind(rig, 'ready');
  const lenses = listed.length > 0 ? listed : lensesOfKind(rig, 'could_not_tell');

  async function preview(lens: ExtraLens) {
    last.lens = lens;
    const others = lenses.filter((other) => other !== lens);
    const actions = offer(others, async (other) => {
      await camera.release();
      await preview(other);
    });

    const camera = await openCamera(rig, { lens, actions });
    await camera.ready;
    rig.markTried(lens, 'phone');
    const question = `Is the ${NAMES[lens]} free of spots?`;
    rig.report(asking(question, undefined, { actions, part: lens }));
  }

  const first =
    mostInDoubt(lenses, rig.record()) ?? lenses.find((lens) => lens === last.lens) ?? lenses[0];
  rig.show({ surface: 'viewfinder' });
  if (first) await preview(first);
}

/** Android lets only its own camera app pick a lens for certain, and that app sees hidden ones. */
function visitCameraApp(rig: Rig) {
  const lenses = lensesOfKind(rig, 'ready', 'could_not_tell');
  let latest: ExtraLens;
  const actions = offer(lenses, async (lens) => {
    latest = lens;
    await Promise.all([rig.nextReturn(), rig.visit('cameraApp')]);
    // One trip tries one lens, whatever was pressed while the camera app was opening.
    rig.markTried(latest, 'user');
    visitCameraApp(rig);
  });

  rig.show(recall(rig.record()));
  rig.report(
    lenses.some((lens) => wasTried(rig.record(), lens))
      ? asking('Was each lens free of spots?', 'Zooming in on the main lens doesn’t count.', {
          actions,
        })
      : waiting(
          '“Try” opens the camera app',
          'Zoom right out for ultra-wide, or in on something far for telephoto.',
          { actions, hindrance: 'No lens was tried in the camera app.' },
        ),
  );
}

export function tryLenses(): Trial {
  const last = {};
  return {
    idle: { surface: 'lenses', tried: [false, false] },
    recall,
    run: async (rig) => (rig.platform === 'ios' ? previewEach(rig, last) : visitCameraApp(rig)),
  };
}
