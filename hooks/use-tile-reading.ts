import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { TILE_REFRESH_MS } from '@/constants/limits';
import { useApp } from '@/contexts/app-context';
import { type Reply, isRefusal } from '@/lib/phone/phone';
import type { Readings } from '@/lib/phone/readings';

import { useScreenVisible } from './use-screen-visible';

/** Ends before the next read starts, so that a slow answer never replaces a newer one. */
const READ_LIMIT_MS = 0.8 * TILE_REFRESH_MS;

async function readOrNull<Value>(read: () => Reply<Value>) {
  try {
    const answer = await pTimeout(read(), { milliseconds: READ_LIMIT_MS });
    return isRefusal(answer) ? null : answer;
  } catch {
    // The tile says "Not reported", and the next refresh tries again.
    return null;
  }
}

/** Refreshes while the screen is visible. Undefined at first, and null when the phone gives nothing. */
export function useTileReading<Name extends keyof Readings>(name: Name) {
  const { phone } = useApp();
  const visible = useScreenVisible();
  const [reading, setReading] = useState<Readings[Name] | null>();

  useEffect(() => {
    if (!visible) return;
    let wanted = true;
    const refresh = async () => {
      const fresh = await readOrNull<Readings[Name]>(() => phone.read[name]());
      if (wanted) setReading(fresh);
    };

    void refresh();
    const timer = setInterval(refresh, TILE_REFRESH_MS);
    return () => {
      wanted = false;
      clearInterval(timer);
    };
  }, [phone, name, visible]);

  return reading;
}
