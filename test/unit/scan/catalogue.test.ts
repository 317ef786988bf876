import { CHECKS } from '@/data/checks';

/** Saved scans name these ids, and their weights make the score. */
const RELEASED = `
  display.colours 3 manual
  display.edges 3 auto
  display.multitouch 2 auto
  display.brightness 2 hybrid
  display.uniformity 2 manual
  audio.speaker 3 hybrid
  audio.earpiece 2 hybrid
  audio.microphone 3 auto
  audio.playback 2 hybrid
  audio.wired 1 hybrid
  audio.bluetooth 1 hybrid
  camera.rear 3 hybrid
  camera.front 2 hybrid
  camera.lenses 2 hybrid
  camera.autofocus 2 hybrid
  camera.flash 1 hybrid
  camera.torch 1 hybrid
  battery.charge 2 auto
  battery.temperature 2 auto
  battery.voltage 1 auto
  battery.charging 3 auto
  battery.usb 2 hybrid
  battery.storage 2 auto
  battery.memory 1 auto
  connectivity.wifi 3 auto
  connectivity.mobile 3 auto
  connectivity.hotspot 1 manual
  connectivity.bluetooth 2 auto
  connectivity.gps 2 auto
  connectivity.nfc 1 auto
  sensors.accelerometer 2 auto
  sensors.gyroscope 2 auto
  sensors.compass 1 auto
  sensors.proximity 2 auto
  sensors.light 1 auto
  sensors.barometer 1 auto
  controls.vibration 2 hybrid
  controls.buttons 3 hybrid
  controls.fingerprint 2 hybrid
  controls.face 2 hybrid
  controls.sdcard 1 auto
  controls.thermal 1 auto
`
  .trim()
  .split(/\n\s*/);

test('every released check keeps its id, weight, kind and place in the order', () => {
  const described = CHECKS.map(({ id, weight, kind }) => `${id} ${weight} ${kind}`);
  expect(RELEASED).toHaveLength(42);
  expect(described.filter((line) => RELEASED.includes(line))).toEqual(RELEASED);
});

test.each(['id', 'title'])('no two checks share their %s', (field) => {
  expect(new Set(CHECKS.map((check) => check[field])).size).toBe(CHECKS.length);
});

test('instructions are one or two sentences', () => {
  const wordy = CHECKS.filter(({ instructions }) => !/^([^.]+\. ?){1,2}$/.test(instructions));
  expect(wordy).toEqual([]);
});
