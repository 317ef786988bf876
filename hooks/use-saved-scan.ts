import { useEffect, useState } from 'react';

import { useApp } from '@/contexts/app-context';
import type { Scan } from '@/lib/model/scan';
import { DamagedScanError } from '@/lib/storage/errors';

/** `scan` is null when there is no such scan. No retry mends a "damaged" one: it can only be deleted. */
export function useSavedScan(id: string) {
  const { repository, history } = useApp();
  const [scan, setScan] = useState<Scan | null | 'loading' | 'unreadable' | 'damaged'>('loading');

  useEffect(() => {
    if (scan !== 'loading') return;
    repository.get(id).then(setScan, (error) => {
      setScan(error instanceof DamagedScanError ? 'damaged' : 'unreadable');
    });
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
