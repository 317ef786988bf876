import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid } from '../support/device';
import { hear } from '../support/expo-modules';
import { localModule } from '../support/local-module';
import { ONE_SECOND, open, pass, runOnAdapters, spyOn } from '../support/sessions';

const OUTPUTS = onAndroid
  ? { speaker: 2, jack: 4, usb: 22, wireless: 8 }
  : { speaker: 'builtInSpeaker', jack: 'headphones', usb: 'usbAudio', wireless: 'bluetoothA2DP' };

const play = (earpiece = false) => open('sound', { clip: ONE_SECOND, earpiece });

test.each([
  [false, 'speaker'],
  [true, 'earpiece'],
])('with earpiece %s, a sound plays to its end on the %s', async (earpiece, route) => {
  const { events } = await play(earpiece);
  await pass(800);
  expect(events).toEqual([{ route, finished: false }]);
  await pass(2000);
  expect(events.slice(1)).toEqual([{ route, finished: true }]);
});

test.each([
  ['speaker', 'speaker'],
  ['jack', 'wired'],
  ['usb', 'wired'],
  ['wireless', 'bluetooth'],
])('the %s output is listed as %s, and never stands in for the earpiece', async (output, route) => {
  device.output = OUTPUTS[output];
  const { events } = await play(true);
  await pass(2000);

  expect(events.map((event) => event.route)).toEqual([route, route]);
  expect(await devicePhone.read.audio()).toEqual({
    outputs: expect.arrayContaining([route]),
    volume: 0.5,
  });
});

test('a change of route in mid-sound is reported', async () => {
  const { events } = await play(true);
  await pass(400);
  device.output = OUTPUTS.speaker;
  await pass(2000);
  expect(events.map((event) => event.route)).toEqual(['earpiece', 'speaker', 'speaker']);
});

test('a sound that never ends is an error', async () => {
  const stuck = { output: 2, frame: 0, outputs: ['builtInSpeaker'], playing: true };
  spyOn(localModule, 'soundProgress').mockResolvedValue(stuck);
  const app = await runOnAdapters('audio.speaker');
  await pass(5_000);
  expect(app.step().finding.title).toBe('Listen…');
  await pass(5_000);
  expect(app.step().finding).toMatchObject({ stance: 'error', again: 'Retry' });
});

test('a sound that fails to start still puts the audio mode back', async () => {
  spyOn(localModule, 'startSound').mockRejectedValue(new Error('busy'));
  const stop = spyOn(localModule, 'stopSound');
  await expect(play(true)).rejects.toThrow('busy');
  expect(stop).toHaveBeenCalled();
});

test('a released sound is no longer followed', async () => {
  const { release } = await play();
  await release();
  const progress = spyOn(localModule, 'soundProgress');
  await pass(2000);
  expect(progress).not.toHaveBeenCalled();
});

test('a clip that is part of a larger buffer is played alone', async () => {
  const samples = Int16Array.of(9, 0x0102, -2, 9).subarray(1, 3);
  await open('sound', { clip: { samples, sampleRate: 8000, channels: 1 }, earpiece: false });
  expect([...device.sound.bytes.slice(onAndroid ? 0 : 44)]).toEqual([0x02, 0x01, 0xfe, 0xff]);
});

test('the microphone streams to memory, and the speaker is back afterwards', async () => {
  device.granted.add('microphone');
  const { events, release } = await open('microphone');
  hear([1, -2, 3]);
  await release();

  expect(events).toEqual([{ samples: Int16Array.of(1, -2, 3), sampleRate: 48_000, channels: 1 }]);
  expect((await devicePhone.read.audio()).outputs).toContain('speaker');
});

test('a microphone that will not start is an error', async () => {
  await expect(open('microphone')).rejects.toThrow('permission');
});
