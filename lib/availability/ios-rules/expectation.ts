import { findIphone, type IphoneModel, isSettled } from '@/data/iphone-models';

import type { IosEvidence } from '../evidence';
import type { Testimony } from '../witnesses';

export interface Expectation {
  /** Undefined for an iPhone that is newer than the table. */
  model: IphoneModel | undefined;
  /** Whether to expect the parts that every iPhone has. Nothing is known of a simulator or an iPad. */
  expected: Testimony;
  sure: boolean;
}

export function expectationOf({ device }: IosEvidence): Expectation {
  const isIphone = device?.physical && device.identifier.startsWith('iPhone');
  const model = isIphone ? findIphone(device.identifier) : undefined;
  return { model, expected: isIphone || undefined, sure: model !== undefined && isSettled(model) };
}
