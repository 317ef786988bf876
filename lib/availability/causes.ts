import { CHECKS } from '@/data/checks';
import type { Capability } from '@/lib/model/capability';
import type { CheckId } from '@/lib/model/check';
import type { CapabilityVerdicts } from '@/lib/model/verdict';

/** What takes each capability with it when it goes, the deepest cause first. */
const HANGS_ON: Partial<Record<Capability, Capability[]>> = {
  ultraWide: ['rearCamera'],
  telephoto: ['rearCamera'],
  autofocus: ['rearCamera'],
  flash: ['rearCamera'],
  torch: ['rearCamera', 'flash'],
  batteryTemperature: ['battery'],
  batteryVoltage: ['battery'],
  hotspot: ['wifi'],
  bluetoothAudio: ['bluetooth'],
};

/** A capability's verdict as one check sees it. If it is unreported, another check may be why. */
export function withCause(verdicts: CapabilityVerdicts, capability: Capability, checkId: CheckId) {
  const isUnreported = (one: Capability) => verdicts[one].kind === 'not_reported';
  const verdict = verdicts[capability];
  if (!isUnreported(capability)) return verdict;

  const root = HANGS_ON[capability]?.find(isUnreported) ?? capability;
  // A check lists its own subject last.
  const cause = CHECKS.find(({ requires }) => requires.at(-1) === root)?.id;
  return cause && cause !== checkId ? { ...verdict, cause } : verdict;
}
