import type { Clip } from '@/lib/model/hardware';
import { durationS } from '@/lib/signals/clips';

import type { AudioRoute } from '../readings';
import type { Scope } from './session';

const POLL_MS = 100;

export interface Progress {
  /** Null while the system does not say. */
  route: AudioRoute | null;
  finished: boolean;
}

export const durationMs = (clip: Clip) => 1000 * durationS(clip);

export const bytesOf = ({ samples }: Clip) =>
  new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);

/** Reports the route that the system reads back, and never the one that was asked for. */
export function followSound(
  { emit, fail, isHeld }: Scope<'sound'>,
  sleep: (ms: number) => Promise<void>,
  progress: (elapsedMs: number) => Promise<Progress>,
) {
  const startedAt = performance.now();
  let reported: AudioRoute | null = null;

  async function follow() {
    for (await sleep(POLL_MS); isHeld(); await sleep(POLL_MS)) {
      const now = await progress(performance.now() - startedAt);
      const route = now.route ?? reported;
      if (now.finished) return emit({ route: route ?? 'other', finished: true });

      if (route && route !== reported) emit({ route, finished: false });
      reported = route;
    }
  }
  follow().catch(fail);
}
