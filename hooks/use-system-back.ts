import { useEffect, useEffectEvent } from 'react';

import { useApp } from '@/contexts/app-context';

/** Takes over the system's Back while `active`. Whatever became active last gets the press. */
export function useSystemBack(onBack: () => void, active = true) {
  const { system } = useApp();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    return system.onBack(() => {
      handleBack();
      return true;
    });
  }, [system, active]);
}
