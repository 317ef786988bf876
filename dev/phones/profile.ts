import type { AndroidValues, IosValues } from '@/lib/phone/facts';
import type { SessionName } from '@/lib/phone/sessions';

interface Profile<Platform, Values> {
  description: string;
  model: string;
  osVersion: string;
  /** Parts that the phone lists, but that misbehave once opened. */
  faults?: Partial<Record<SessionName, 'silent' | 'frozen'>>;
  platform: Platform;
  /** What each probe answers. */
  values: Values;
}

export type AndroidProfile = Profile<'android', AndroidValues>;
export type IosProfile = Profile<'ios', IosValues>;
export type PhoneProfile = AndroidProfile | IosProfile;
