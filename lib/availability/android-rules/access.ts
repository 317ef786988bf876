import type { Capability } from '@/lib/model/capability';
import type { Permission } from '@/lib/model/hardware';
import type { CapabilityVerdicts } from '@/lib/model/verdict';

import type { AndroidEvidence } from '../evidence';
import { withRefusal } from '../refusal';
import { scansByLocation } from './radios';

/** The verdicts that a refused permission changes. The camera app shows lenses without ours. */
export function judgeRefusals(evidence: AndroidEvidence, verdicts: CapabilityVerdicts) {
  const needs: [Permission, name: string, Capability[]][] = [
    ['camera', 'Camera', ['rearCamera', 'frontCamera', 'autofocus', 'flash', 'torch']],
    ['microphone', 'Microphone', ['microphone']],
    ['location', 'Location', ['gps']],
    ['bluetooth', scansByLocation(evidence) ? 'Location' : 'Nearby devices', ['bluetooth']],
  ];
  return Object.fromEntries(
    needs
      .filter(([permission]) => evidence.refused?.includes(permission))
      .flatMap(([, name, capabilities]) =>
        capabilities.map((one) => [one, withRefusal(name, verdicts[one])]),
      ),
  );
}
