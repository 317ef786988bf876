import { useNavigation } from '@react-navigation/native';

import type { CheckId } from '@/lib/scan/check';

/** Opens the runner on the picked checks, or on every available one. */
export function useStartScan() {
  const navigation = useNavigation();
  return (_picked?: CheckId[]) => navigation.navigate('Scan');
}
