import { device, onAndroid } from '../support/device';
import { sensors } from '../support/expo-modules';
import { localModule } from '../support/local-module';
import { open, spyOn } from '../support/sessions';

test.each([
  ['gyroscope', { x: 1, y: 2, z: 3 }, { x: 1, y: 2, z: 3 }],
  ['compass', { x: 20, y: -5, z: 40 }, { x: 20, y: -5, z: 40 }],
  ['barometer', { pressure: 1013.2, relativeAltitude: 0 }, { hPa: 1013.2 }],
])('the %s passes on its samples', async (name, sample, event) => {
  const { events } = await open(name);
  sensors[name].send(sample);
  expect(events).toEqual([event]);
});

test('the same tilt reads the same on both platforms', async () => {
  const { events } = await open('accelerometer');
  sensors.accelerometer.send(
    onAndroid ? { x: 0.1, y: 0.2, z: 0.9 } : { x: -0.1, y: -0.2, z: -0.9 },
  );
  expect(events).toEqual([{ x: 0.1, y: 0.2, z: 0.9 }]);
});

test('the three motion sensors run at once at 20 Hz, and each stops alone', async () => {
  const names = ['accelerometer', 'gyroscope', 'compass'];
  const intervals = names.map((name) => spyOn(sensors[name].module, 'setUpdateInterval'));
  const sessions = [];
  for (const name of names) sessions.push(await open(name));
  const sample = () => names.forEach((name) => sensors[name].send({ x: 1, y: 2, z: 3 }));
  sample();
  await sessions[1].release();
  sample();

  expect(sessions.map(({ events }) => events.length)).toEqual([2, 1, 2]);
  // The iPhone's compass takes seconds.
  expect(intervals.map(({ mock }) => mock.lastCall[0])).toEqual([50, 50, onAndroid ? 50 : 0.05]);
});

test('a sensor that the phone does not list is unsupported', async () => {
  device.facts.sensors = onAndroid ? [] : { barometer: false };
  expect((await open('barometer')).hold).toBe('unsupported');
});

test('proximity gives the present distance first', async () => {
  const { events } = await open('proximity');
  localModule.emit('onProximity', { distance: 0 });
  expect(events).toEqual([{ distance: onAndroid ? 5 : 1 }, { distance: 0 }]);
});

test('proximity that will not switch on is unsupported', async () => {
  spyOn(localModule, 'startProximity').mockResolvedValue(false);
  expect((await open('proximity')).hold).toBe('unsupported');
});
