import { useEffect } from 'react';

import { useApp } from '@/contexts/app-context';

/** Has the screen reader say the message now, and whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  const { system } = useApp();
  useEffect(() => {
    if (message) system.announce(message);
  }, [system, message]);
}
