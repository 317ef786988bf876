import { latestScan } from '@/lib/history/listing';

import { useHistory } from './use-history';

/** The newest saved scan, or why there is none to show. */
export const useLatestScan = () => useHistory(latestScan);
