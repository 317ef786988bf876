import { meterMicrophone, recordAndPlay } from './microphone';
import { playTone } from './tone';

export const AUDIO_TRIALS = {
  microphone: () => meterMicrophone,
  playback: () => recordAndPlay,
  tone: playTone,
};
