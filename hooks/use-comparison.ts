import { useMemo } from 'react';

import { compareScans } from '@/lib/compare/compare-scans';

import { useSavedScan } from './use-saved-scan';

export function useComparison(scanIds: [string, string]) {
  const { scan: one, retry: retryOne } = useSavedScan(scanIds[0]);
  const { scan: other, retry: retryOther } = useSavedScan(scanIds[1]);

  const comparison = useMemo(() => {
    if (!one || !other) return 'deleted' as const;
    if (typeof one === 'string') return one;
    return typeof other === 'string' ? other : compareScans(one, other);
  }, [one, other]);

  function retry() {
    retryOne();
    retryOther();
  }
  return { comparison, retry };
}
