import { budget, complete, damaged, midrange, reset } from './android';
import { pro, se } from './iphones';
import type { PhoneProfile } from './profile';

const profiles = {
  'android-midrange': midrange,
  'android-complete': complete,
  'android-budget': budget,
  'android-reset': reset,
  'android-damaged': damaged,
  'iphone-pro': pro,
  'iphone-se': se,
};

export type { PhoneProfile };
export type PhoneName = keyof typeof profiles;

/** Raw facts of typical phones, not captures of real ones. They share objects: copy to change. */
export const PHONES: Record<PhoneName, PhoneProfile> = profiles;
