import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { session } from './session';

/** A stream, because expo-audio's recorder always writes a file. */
export const openMicrophone = session<'microphone'>(async ({ emit, keep, onRelease }) => {
  // On iOS a stream leaves the app record-only. This mode is the one that an app starts in.
  if (Platform.OS === 'ios') {
    onRelease(() => setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'doNotMix' }));
  }

  // eslint-disable-next-line import/namespace -- the rule takes this object for a namespace
  const { AudioStream } = AudioModule;
  const stream = new AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'int16' });
  onRelease(() => stream.release());
  onRelease(() => stream.stop());
  keep(
    stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      emit({ samples: new Int16Array(data), sampleRate, channels: 1 }),
    ),
  );
  await stream.start();
});
