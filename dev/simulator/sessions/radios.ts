import type { Workbench } from './script';

export function radioSessions({ session, getState, subscribe, profile }: Workbench) {
  const onAndroid = profile.platform === 'android';

  return {
    bluetooth: session('bluetooth', ({ emit, emitAt, onRelease }) => {
      function scan(on: boolean) {
        emit({ type: 'radio', on });
        if (on) [1, 2, 3, 4, 5].forEach((n) => emitAt(400 * n, { type: 'device', key: `${n}` }));
      }
      scan(getState().bluetooth);
      onRelease(
        subscribe((now, before) => now.bluetooth !== before.bluetooth && scan(now.bluetooth)),
      );
    }),

    location: session('location', ({ emitAt }) => {
      if (onAndroid)
        [3, 7, 11].forEach((n) => emitAt(90 * n, { type: 'satellites', inView: n, used: n }));
      const bySatellite = !getState().troubles.wifiPosition;
      const origin = onAndroid
        ? ({ source: bySatellite ? 'satellites' : 'network' } as const)
        : ({ source: 'hidden', hasSpeed: bySatellite } as const);
      emitAt(1200, { type: 'fix', accuracyM: 6, ageMs: 0, ...origin });
    }),

    nfc: session('nfc', ({ emitAt }) => emitAt(900, 'tag')),
  };
}
