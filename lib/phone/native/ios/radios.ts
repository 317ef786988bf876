import { Accuracy, getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';

import { iosHardware } from '@/modules/hardware';

import { through } from '../linked';
import { nfc } from '../nfc';
import { session } from '../session';

export const readNetwork = through(iosHardware)(async (hardware) => {
  const [wifi, mobileData, technologies] = await Promise.all([
    hardware.hasPath(false),
    hardware.hasPath(true),
    hardware.radioTechnologies(),
  ]);
  return { wifi, mobile: mobileData || technologies.length > 0 };
});

/** A watch, since the one-off call cannot be cancelled. */
export const openLocation = session<'location'>(async ({ emit, fail, keep }) => {
  const { granted, ios } = await getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  if (ios?.accuracy === 'reduced') return emit({ type: 'approximate' });

  const watch = await watchPositionAsync(
    { accuracy: Accuracy.BestForNavigation },
    ({ coords: { accuracy, speed }, timestamp }) => {
      // A negative accuracy marks a fix as invalid.
      if (accuracy === null || accuracy < 0) return;
      const ageMs = Math.max(0, Date.now() - timestamp);
      const hasSpeed = speed !== null && speed >= 0;
      emit({ type: 'fix', accuracyM: accuracy, ageMs, source: 'hidden', hasSpeed });
    },
    (reason) => fail(new Error(reason)),
  );
  keep(watch);
});

export const openNfc = session<'nfc'>(async ({ emit, fail, onRelease }) => {
  if (!nfc || !(await nfc.default.isSupported())) return 'unsupported';
  const { default: manager, NfcError, NfcTech } = nfc;

  async function scan() {
    // Asking for NDEF accepts any tag that connects.
    await manager.requestTechnology(NfcTech.Ndef, {
      alertMessage: 'Hold the top of the phone against an NFC tag.',
    });
    emit('tag');
    // The system's sheet covers the outcome buttons until it is closed.
    await manager.cancelTechnologyRequest();
  }

  onRelease(() => manager.cancelTechnologyRequest());
  scan().catch((error: unknown) => {
    if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) emit('closed');
    else fail(error);
  });
});
