import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';

import type { Sessions } from '../sessions';

type PromptResult = Sessions['biometric']['event'];
export type Method = Sessions['biometric']['options']['method'];

const RESULTS: Partial<Record<LocalAuthenticationError, PromptResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_fallback: 'cancelled',
  authentication_failed: 'not_matched',
  unable_to_process: 'not_matched',
  timeout: 'not_matched',
  lockout: 'locked_out',
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
};

/** "not_available" merges several causes, which `whyUnavailable` tells apart where it can. */
export async function promptBiometric(
  method: Method,
  whyUnavailable: () => Promise<PromptResult | undefined>,
): Promise<PromptResult> {
  const result = await authenticateAsync({
    promptMessage: `Test ${method} unlock`,
    // Otherwise the right passcode counts as a match.
    disableDeviceFallback: true,
    fallbackLabel: '',
    requireConfirmation: false,
    // Android cannot be asked for a method, but most face unlocks are too weak for "strong".
    biometricsSecurityLevel: method === 'fingerprint' ? 'strong' : 'weak',
  });
  if (result.success) return 'matched';

  const { error } = result;
  const known = error === 'not_available' ? await whyUnavailable() : RESULTS[error];
  if (!known) throw new Error(`The phone could not start ${method} unlock.`, { cause: error });
  return known;
}
