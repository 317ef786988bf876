import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { HoldPresses } from '@/components/ui/target';
import { UNASKED_MOVE_HOLD_MS } from '@/constants/limits';
import { useApp } from '@/contexts/app-context';

/** For the foot of a scan, whose buttons stay in place while the check above them changes. */
export function HoldAfterMove({ children }: { children: ReactNode }) {
  const place = useStore(useApp().runner.place);
  return (
    <HoldPresses since={place} ms={place.unasked ? UNASKED_MOVE_HOLD_MS : undefined}>
      {children}
    </HoldPresses>
  );
}
