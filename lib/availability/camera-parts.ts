import type { Verdict } from '@/lib/model/verdict';

export const CAMERA_PARTS = {
  rearCamera: 'a rear camera',
  frontCamera: 'a front camera',
  ultraWide: 'an ultra-wide lens',
  telephoto: 'a telephoto lens',
  autofocus: 'autofocus',
  flash: 'a flash',
  torch: 'a torch',
};

export const EITHER_LENS = 'an ultra-wide or telephoto lens';

export type CameraPart = keyof typeof CAMERA_PARTS;
export type CameraVerdicts = Record<CameraPart, Verdict>;

export const reviseCameras = (verdicts: CameraVerdicts, revise: (verdict: Verdict) => Verdict) =>
  Object.fromEntries(
    Object.entries(verdicts).map(([part, verdict]) => [part, revise(verdict)]),
  ) as CameraVerdicts;
