import { useNavigation } from '@react-navigation/native';

import { useApp } from '@/contexts/app-context';
import type { CheckId } from '@/lib/model/check';

/** Opens the runner on the picked checks, or on every available one. */
export function useStartScan() {
  const { runner } = useApp();
  const navigation = useNavigation();

  return (picked?: CheckId[]) => {
    void runner.start(picked);
    navigation.navigate('Scan');
  };
}
