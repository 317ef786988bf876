import type { Clip } from '@/lib/model/hardware';

import { bytesOf } from '../sound';

const HEADER_BYTES = 44;
const PCM = 1;

const text = (word: string) => [...word].map((letter) => letter.charCodeAt(0));
const short = (value: number) => [value & 0xff, (value >> 8) & 0xff];
const long = (value: number) => [...short(value), ...short(value >>> 16)];

export function toWav(clip: Clip): Uint8Array {
  const { sampleRate, channels } = clip;
  const pcm = bytesOf(clip);
  const frameBytes = channels * 2;
  const header = [
    [text('RIFF'), long(HEADER_BYTES - 8 + pcm.length), text('WAVE')],
    [text('fmt '), long(16), short(PCM), short(channels)],
    [long(sampleRate), long(sampleRate * frameBytes), short(frameBytes), short(16)],
    [text('data'), long(pcm.length)],
  ];

  const wav = new Uint8Array(HEADER_BYTES + pcm.length);
  wav.set(header.flat(2));
  wav.set(pcm, HEADER_BYTES);
  return wav;
}
