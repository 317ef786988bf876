import type { Clip } from '@/lib/model/hardware';

/** A desk's speakers are louder than a phone's. */
const GAIN = 0.3 / 32_768;

let audio: AudioContext | undefined;

export function playInBrowser({ samples, sampleRate, channels }: Clip, volume: number) {
  audio ??= new AudioContext();
  const buffer = audio.createBuffer(channels, samples.length / channels, sampleRate);
  for (let channel = 0; channel < channels; channel++) {
    const own = samples.filter((_, index) => index % channels === channel);
    buffer.copyToChannel(
      Float32Array.from(own, (sample) => sample * volume * GAIN),
      channel,
    );
  }

  const source = new AudioBufferSourceNode(audio, { buffer });
  source.connect(audio.destination);
  source.start();
  return () => source.stop();
}
