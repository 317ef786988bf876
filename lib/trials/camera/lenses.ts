import { PART_TITLES } from '@/lib/model/check';
import { wasTried } from '@/lib/model/record';

import type { Rig, Trial } from '../trial';
import { openCamera } from './camera';
import { asking, waiting } from '../findings';

const LABELS = { ultraWide: 'Try ultra-wide', telephoto: 'Try telephoto' };
type ExtraLens = keyof typeof LABELS;

const QUESTION = 'Was each lens sharp, and dark under your finger?';

function lensesOfKind(rig: Rig, ...kinds: string[]) {
  const lenses = Object.keys(LABELS) as ExtraLens[];
  return lenses.filter((lens) => kinds.includes(rig.verdict.parts[lens]?.kind ?? ''));
}

async function previewEach(rig: Rig) {
  // A lens that may not be there must not end the check for one that is.
  const listed = lensesOfKind(rig, 'ready');
  const lenses = listed.length > 0 ? listed : lensesOfKind(rig, 'could_not_tell');

  for (let lens = lenses[0]; lens;) {
    const shown = lens;
    rig.show({ surface: 'viewfinder', caption: PART_TITLES[shown] });
    const camera = await openCamera(rig, shown);
    rig.markTried(shown, 'phone');

    lens = await new Promise<ExtraLens>((resolve) => {
      const others = lenses.filter((other) => other !== shown);
      const actions = others.map((other) => ({
        label: LABELS[other],
        part: other,
        onPress: () => resolve(other),
      }));
      rig.report(asking(QUESTION, 'If so, choose Pass.', { actions }));
    });
    await camera.release();
  }
}

/** Android lets only its own camera app pick a lens for certain. */
function visitCameraApp(rig: Rig) {
  const lenses = lensesOfKind(rig, 'ready', 'could_not_tell');
  const tried = lenses.map((lens) => wasTried(rig.record(), lens));
  const actions = lenses.map((lens) => ({
    label: LABELS[lens],
    part: lens,
    async onPress() {
      await Promise.all([rig.nextReturn(), rig.visit('cameraApp')]);
      rig.markTried(lens, 'user');
      visitCameraApp(rig);
    },
  }));

  rig.show({ surface: 'lenses', tried });
  rig.report(
    tried.includes(true)
      ? asking(QUESTION, 'Zooming in on the main lens doesn’t count.', { actions })
      : waiting(
          '“Try” opens the camera app',
          'Pick its lowest zoom for ultra-wide, or aim far away at its highest for telephoto. Then come back.',
          { actions },
        ),
  );
}

export const tryLenses: Trial = {
  idle: { surface: 'lenses', tried: [false, false] },
  run: async (rig) => (rig.platform === 'ios' ? previewEach(rig) : visitCameraApp(rig)),
};
