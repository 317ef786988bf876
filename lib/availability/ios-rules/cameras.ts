import type { ExtraLens } from '@/data/iphone-models';
import type { Verdict } from '@/lib/model/verdict';
import type { IosCamera } from '@/lib/phone/facts';

import {
  CAMERA_PARTS,
  type CameraPart,
  type CameraVerdicts,
  EITHER_LENS,
  reviseCameras,
} from '../camera-parts';
import type { IosEvidence } from '../evidence';
import { needsSetup, notFitted, worthTrying } from '../reasons';
import { weigh } from '../witnesses';
import { behindAccess, isWithheld } from './access';
import type { Expectation } from './expectation';

const LAMP_RESTING = needsSetup({
  name: 'the flash',
  title: 'The flash may be too hot',
  remedy: 'Let the phone cool.',
  ifStuck: 'If it stays off on a cool phone, choose Fail.',
});

const UNLISTED = worthTrying('Couldn’t check the cameras without access to them.');

function judgeLenses(rear: IosCamera[] | undefined, { model, sure }: Expectation) {
  const judge = (lens: ExtraLens) => {
    const part = CAMERA_PARTS[lens];
    const listed = rear?.some(({ type }) => type === lens);
    if (!model && listed === false) {
      return worthTrying(`The phone doesn’t report ${part}, and this app doesn’t know the model.`);
    }
    return weigh(part, { expected: model?.lenses.includes(lens), listed, sure });
  };

  const lenses = { ultraWide: judge('ultraWide'), telephoto: judge('telephoto') };
  if (Object.values(lenses).some(({ kind }) => kind !== 'not_fitted')) return lenses;
  return { ultraWide: notFitted(EITHER_LENS), telephoto: notFitted(EITHER_LENS) };
}

export function judgeCameras(evidence: IosEvidence, expectation: Expectation): CameraVerdicts {
  const { cameras } = evidence;
  const withheld = isWithheld(evidence, 'camera');
  // Some front cameras are of the ultra-wide type, so a lens counts only on the back.
  const rear = cameras?.filter(({ position }) => position === 'back');
  const judge = (part: CameraPart, among: typeof cameras, has: (camera: IosCamera) => boolean) =>
    weigh(CAMERA_PARTS[part], { ...expectation, listed: among?.some(has) });

  // The flash and the torch are one lamp.
  const lampRests =
    !withheld &&
    rear?.some((camera) => camera.hasTorch) &&
    !rear.some((camera) => camera.torchAvailable);
  const unlessResting = (lamp: Verdict) =>
    lampRests && lamp.kind === 'ready' ? LAMP_RESTING : lamp;
  const verdicts = {
    // With the main lens gone, another rear lens would take its place in the preview.
    rearCamera: judge('rearCamera', rear, (camera) => camera.type === 'wide'),
    frontCamera: judge('frontCamera', cameras, (camera) => camera.position === 'front'),
    ...judgeLenses(rear, expectation),
    autofocus: judge('autofocus', rear, (camera) => camera.autofocus),
    flash: unlessResting(judge('flash', rear, (camera) => camera.hasFlash)),
    torch: unlessResting(judge('torch', rear, (camera) => camera.hasTorch)),
  };

  return reviseCameras(verdicts, (verdict) => {
    const mayBeHidden = withheld && cameras?.length === 0 && verdict.kind === 'not_reported';
    return behindAccess(evidence, 'camera', mayBeHidden ? UNLISTED : verdict);
  });
}
