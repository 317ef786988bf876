import { TurboModuleRegistry } from 'react-native';

/** Importing the library throws in a build that lacks its native module. */
export const nfc: typeof import('react-native-nfc-manager') | null = TurboModuleRegistry.get(
  'NfcManager',
)
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('react-native-nfc-manager')
  : null;
