import { isAvailable, type Verdict } from '@/lib/model/verdict';
import type { AndroidCamera } from '@/lib/phone/facts';
import { camerasFacing, FACING, focuses, opensSideLens } from '@/lib/phone/optics';

import {
  CAMERA_PARTS,
  type CameraPart,
  type CameraVerdicts,
  EITHER_LENS,
  reviseCameras,
} from '../camera-parts';
import type { AndroidEvidence } from '../evidence';
import {
  couldNotTell,
  needsSetup,
  notExposed,
  notReported,
  type PartName,
  READY,
  suspect,
  upToUser,
  worthTrying,
} from '../reasons';
import { anyOf, weigh } from '../witnesses';
import { declares } from './flags';
import { findLenses } from './lenses';

const BLOCKED = needsSetup({
  name: 'the camera',
  title: 'The camera is blocked',
  remedy:
    'A work profile or a parental control has switched it off. Ask whoever manages this phone to allow it.',
  destination: 'security',
});

const saysItsFacing = ({ facing }: AndroidCamera) => Object.values(FACING).includes(facing ?? NaN);

/** No flag declares a lens and many makers hide theirs, so an unlisted one is never "not fitted". */
const NO_OTHER_LENS = notExposed(`If this phone has ${EITHER_LENS}, it doesn’t show it to apps.`);
const maybeHidden = (lens: PartName) =>
  upToUser(worthTrying(`Android can hide ${lens} from apps.`));

type RearParts = Omit<CameraVerdicts, 'rearCamera' | 'frontCamera'>;

/** A dead rear camera takes its lenses and its light off the list too, so none is called absent. */
function withoutRearCamera(rearCamera: Verdict): RearParts {
  const follow = (part: CameraPart) => {
    if (rearCamera.kind === 'could_not_tell') return couldNotTell(CAMERA_PARTS[part]);
    if (rearCamera.kind !== 'not_reported') return rearCamera;
    return suspect('This needs the rear camera, but the phone doesn’t report it.');
  };

  return {
    ultraWide: follow('ultraWide'),
    telephoto: follow('telephoto'),
    autofocus: follow('autofocus'),
    flash: follow('flash'),
    torch: follow('torch'),
  };
}

function judgeRearParts(evidence: AndroidEvidence, rear: AndroidCamera[]): RearParts {
  const found = findLenses(rear);
  const onTheBack = evidence.cameras?.list.filter(({ facing }) => facing === FACING.back);
  const judgeLens = (lens: keyof typeof found) => {
    if (found[lens]) return READY;
    if (found.ultraWide || found.telephoto) return maybeHidden(CAMERA_PARTS[lens]);
    // A phone that lists even its depth or macro camera is unlikely to be hiding a better one.
    return onTheBack?.length === 1 ? maybeHidden(EITHER_LENS) : NO_OTHER_LENS;
  };
  const lamp = {
    expected: declares(evidence, 'camera.flash'),
    listed: anyOf(...rear.map((camera) => camera.hasFlash ?? undefined)),
  };

  return {
    ultraWide: judgeLens('ultraWide'),
    telephoto: judgeLens('telephoto'),
    autofocus: weigh(CAMERA_PARTS.autofocus, {
      expected: declares(evidence, 'camera.autofocus'),
      listed: anyOf(...rear.map(focuses)),
    }),
    flash: weigh(CAMERA_PARTS.flash, lamp),
    torch: weigh(CAMERA_PARTS.torch, lamp),
  };
}

export function judgeCameras(evidence: AndroidEvidence): CameraVerdicts {
  const { cameras } = evidence;
  const all = cameras?.list ?? [];
  // A camera that won't say which way it faces could be the undeclared one.
  const undeclared = all.every(saysItsFacing) ? false : undefined;
  const judgeSide = (part: PartName, side: number, feature: string) =>
    weigh(part, {
      expected: anyOf(declares(evidence, feature), undeclared),
      listed: cameras && camerasFacing(side, all).length > 0,
    });

  const rear = camerasFacing(FACING.back, all);
  const rearCamera = opensSideLens(rear, { shouldFocus: declares(evidence, 'camera.autofocus') })
    ? notReported('a main rear camera')
    : judgeSide(CAMERA_PARTS.rearCamera, FACING.back, 'camera');
  const verdicts = {
    rearCamera,
    frontCamera: judgeSide(CAMERA_PARTS.frontCamera, FACING.front, 'camera.front'),
    ...(rearCamera.kind === 'ready'
      ? judgeRearParts(evidence, rear)
      : withoutRearCamera(rearCamera)),
  };

  if (!cameras?.disabledByPolicy) return verdicts;
  // The block may be what emptied the list.
  return reviseCameras(verdicts, (verdict) =>
    isAvailable(verdict) || all.length === 0 ? BLOCKED : verdict,
  );
}
