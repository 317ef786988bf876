import { useStore } from 'zustand';

import { useApp } from '@/contexts/app-context';
import type { CheckId } from '@/lib/model/check';
import type { CheckRecord } from '@/lib/model/record';
import { choicesFor } from '@/lib/runner/choices';

export const useVerdict = (checkId: CheckId) =>
  useStore(useApp().detection, ({ availability }) => availability?.[checkId]);

export function useChoices(record: CheckRecord) {
  const step = useStore(useApp().runner.step);
  return choicesFor(step, record, useVerdict(record.checkId));
}
