import { useEffect, useState } from 'react';

import { useApp } from '@/contexts/app-context';
import { compareScans, type Comparison } from '@/lib/compare/compare-scans';
import type { Repository } from '@/lib/storage/repository';

async function readComparison(repository: Repository, ids: string[]) {
  const [one, other] = await Promise.all(ids.map((id) => repository.get(id)));
  return one && other ? compareScans(one, other) : 'unreadable';
}

export function useComparison(scanIds: [string, string]) {
  const { repository } = useApp();
  const [comparison, setComparison] = useState<Comparison | 'loading' | 'unreadable'>('loading');
  const loading = comparison === 'loading';

  useEffect(() => {
    if (!loading) return;
    readComparison(repository, scanIds).then(setComparison, () => setComparison('unreadable'));
  }, [repository, scanIds, loading]);

  return { comparison, retry: () => setComparison('loading') };
}
