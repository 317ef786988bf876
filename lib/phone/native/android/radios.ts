import { PermissionsAndroid } from 'react-native';

import { androidHardware } from '@/modules/hardware';

import { nfc } from '../nfc';
import { session } from '../session';
import { PRECISE_LOCATION } from './permissions';

/** Not expo-location, whose fixes may come from Wi-Fi and would pass a dead receiver. */
export const openLocation = session<'location'>(async ({ emit, keep, onRelease }) => {
  const hardware = androidHardware;
  if (!hardware) return 'unsupported';
  if (!(await PermissionsAndroid.check(PRECISE_LOCATION))) return emit({ type: 'approximate' });

  keep(
    hardware.addListener('onSatellites', ({ inView, used }) =>
      emit({ type: 'satellites', inView, used }),
    ),
  );
  keep(
    hardware.addListener('onFix', ({ provider, mock, accuracyM, ageMs }) => {
      const source = provider === 'gps' ? 'satellites' : 'network';
      emit({ type: 'fix', accuracyM, ageMs, source: mock ? 'mock' : source });
    }),
  );
  onRelease(() => hardware.stopGps());
  if (!(await hardware.startGps())) return 'unsupported';
});

export const openNfc = session<'nfc'>(async ({ emit, onRelease }) => {
  if (!nfc) return 'unsupported';
  const { default: manager, NfcAdapter, NfcEvents } = nfc;

  onRelease(() => manager.setEventListener(NfcEvents.DiscoverTag, null));
  manager.setEventListener(NfcEvents.DiscoverTag, () => emit('tag'));
  onRelease(() => manager.unregisterTagEvent());
  // Outside reader mode a tap pauses the app, which would end the check.
  await manager.registerTagEvent({
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_B |
      NfcAdapter.FLAG_READER_NFC_F |
      NfcAdapter.FLAG_READER_NFC_V |
      NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  });
});
