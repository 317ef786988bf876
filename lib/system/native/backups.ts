import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { iosHardware } from '@/modules/hardware';

/**
 * iOS can lose the mark, so it is set at each launch. It is on the folder, and so covers the file
 * that Delete all makes. Android's rule is in the manifest.
 */
export async function keepScansOutOfBackups() {
  if (Platform.OS === 'ios') await iosHardware?.excludeFromBackup(defaultDatabaseDirectory);
}
