import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { iosHardware } from '@/modules/hardware';

/** iOS can lose the mark, so it is set at each launch. Android's rule is in the manifest. */
export async function keepScansOutOfBackups() {
  if (Platform.OS === 'ios') await iosHardware?.excludeFromBackup(defaultDatabaseDirectory);
}
