import type { Clip } from '@/lib/model/hardware';
import { clamp } from '@/utils/numbers';

const SAMPLE_RATE = 22_050;
export const FULL_SCALE = 32_767;
const TONE_LOUDNESS = 0.6;
/** Enough for a healthy microphone, and too little to make a blocked one sound well. */
const MOST_GAIN = 8;
/** A note that starts or stops at once clicks, which would sound like a fault. */
const FADE_S = 0.02;

export type Side = 'left' | 'right' | 'both';

/** A pure note, which slides evenly from one pitch to the other if they differ. */
export type Note = [seconds: number, fromHz: number, toHz?: number];

/** Notes, one after another, in stereo. */
export function makeTone(notes: Note[], side: Side, gain: number): Clip {
  const framesIn = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
  const samples = new Int16Array(notes.reduce((sum, [seconds]) => sum + 2 * framesIn(seconds), 0));
  let left = 0;

  for (const [seconds, fromHz, toHz = fromHz] of notes) {
    const frames = framesIn(seconds);
    const slide = (toHz / fromHz) ** (1 / frames);
    let turn = (2 * Math.PI * fromHz) / SAMPLE_RATE;
    for (let frame = 0, phase = 0; frame < frames; frame++, left += 2) {
      const fade = Math.min(1, Math.min(frame, frames - frame) / SAMPLE_RATE / FADE_S);
      const value = FULL_SCALE * TONE_LOUDNESS * gain * fade * Math.sin(phase);
      if (side !== 'right') samples[left] = value;
      if (side !== 'left') samples[left + 1] = value;
      phase += turn;
      turn *= slide;
    }
  }
  return { samples, sampleRate: SAMPLE_RATE, channels: 2 };
}

export const durationS = (clip: Clip) => clip.samples.length / clip.channels / clip.sampleRate;

/** No room is as quiet as this. A stuck offset counts too. */
export const isDigitalSilence = ({ samples }: Clip) => samples.every((each) => each === samples[0]);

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
