import { meterMicrophone } from './microphone';
import { recordAndPlay } from './playback';
import { playTone } from './tone';

export const AUDIO_TRIALS = {
  microphone: () => meterMicrophone,
  playback: () => recordAndPlay,
  tone: playTone,
};
