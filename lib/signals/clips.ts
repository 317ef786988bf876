import type { Clip } from '@/lib/model/hardware';
import { clamp } from '@/utils/numbers';

const SAMPLE_RATE = 22_050;
const FULL_SCALE = 32_767;
const TONE_LOUDNESS = 0.6;
/** Enough for a healthy microphone, and too little to make a blocked one sound well. */
const MOST_GAIN = 8;
/** A note that starts or stops at once clicks, which would sound like a fault. */
const FADE_S = 0.02;

export type Side = 'left' | 'right' | 'both';

/** Pure notes, one after another, in stereo. */
export function makeTone(pitchesHz: number[], noteS: number, side: Side): Clip {
  const noteFrames = Math.round(noteS * SAMPLE_RATE);
  const samples = new Int16Array(2 * noteFrames * pitchesHz.length);

  pitchesHz.forEach((pitch, note) => {
    for (let frame = 0; frame < noteFrames; frame++) {
      const time = frame / SAMPLE_RATE;
      const fade = Math.min(1, time / FADE_S, (noteS - time) / FADE_S);
      const value = FULL_SCALE * TONE_LOUDNESS * fade * Math.sin(2 * Math.PI * pitch * time);
      const left = 2 * (note * noteFrames + frame);
      if (side !== 'right') samples[left] = value;
      if (side !== 'left') samples[left + 1] = value;
    }
  });
  return { samples, sampleRate: SAMPLE_RATE, channels: 2 };
}

export const durationS = (clip: Clip) => clip.samples.length / clip.channels / clip.sampleRate;

/** Decibels below full scale, about the clip's own mean, so that a stuck offset is silence. */
export function loudnessDb({ samples }: Clip): number {
  const count = Math.max(1, samples.length);
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / count;
  const power = samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / count;
  return 10 * Math.log10(power / FULL_SCALE ** 2);
}

export function appendClip(first: Clip | undefined, second: Clip): Clip {
  if (!first) return { ...second, samples: second.samples.slice() };
  const samples = new Int16Array(first.samples.length + second.samples.length);
  samples.set(first.samples);
  samples.set(second.samples, first.samples.length);
  return { ...first, samples };
}

/** Raises a quiet clip in place. A raw recording has no automatic gain, and would sound faint. */
export function amplify({ samples }: Clip) {
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 1);
  const gain = clamp((TONE_LOUDNESS * FULL_SCALE) / peak, 1, MOST_GAIN);
  samples.forEach((sample, at) => (samples[at] = sample * gain));
}
