import { useEffect, useState } from 'react';

import { useApp } from '@/contexts/app-context';
import type { Scan } from '@/lib/model/scan';

/** `scan` is null when there is no such scan. */
export function useSavedScan(id: string) {
  const { repository, history } = useApp();
  const [scan, setScan] = useState<Scan | null | 'loading' | 'unreadable'>('loading');

  useEffect(() => {
    if (scan === 'loading') repository.get(id).then(setScan, () => setScan('unreadable'));
  }, [repository, id, scan]);

  return {
    scan,
    retry: () => setScan('loading'),
    /** Rejects when the label could not be stored. */
    async rename(label: string | null) {
      await history.getState().rename(id, label);
      setScan((shown) => (shown && typeof shown === 'object' ? { ...shown, label } : shown));
    },
  };
}
