import { render } from '@testing-library/react-native';

import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid, stillHeld } from '../support/device';
import { open, pass } from '../support/sessions';

const cameras = () => (onAndroid ? device.facts.cameras.list : device.facts.cameras);

async function show(lens, torch = false) {
  const opened = await open('camera', { lens, torch });
  await pass(500);
  return opened;
}

beforeEach(() => void render(<devicePhone.Viewfinder />));

test.each([
  ['main', onAndroid ? 'back' : 'Back Camera'],
  ['front', onAndroid ? 'front' : 'Front Camera'],
])('the %s camera is on from open to release, and at no other time', async (lens, showing) => {
  expect(stillHeld()).toEqual([]);
  const { events, release } = await show(lens);
  expect(events).toEqual(['ready']);
  expect(device.camera.showing).toBe(showing);
  await release();
  expect(stillHeld()).toEqual([]);
});

test.each(['main', 'front'])('with no %s camera, nothing is ever "ready"', async (lens) => {
  cameras().length = 0;
  expect(await show(lens)).toMatchObject({ hold: 'unsupported', events: [] });
});

test('a camera that fails to start is an error, and never "ready"', async () => {
  device.camera.mountError = 'Camera could not be started';
  const { events, errors } = await show('main');
  expect(events).toEqual([]);
  expect(errors).toEqual([new Error('Camera could not be started')]);
});

test('the late release of one session leaves the next one showing', async () => {
  const first = await show('main');
  const second = await show('front');
  await first.release();
  expect([second.events, device.camera.paused]).toEqual([['ready'], false]);
  expect(stillHeld()).toEqual(['camera']);
});

test('the preview asks for the whole 4:3 frame', async () => {
  await show('main');
  // On iOS, naming a picture size would swap the 4:3 photo preset for a cropped one.
  const { ratio, pictureSize } = device.camera.props;
  expect([ratio, pictureSize]).toEqual(['4:3', undefined]);
});

test('the preview is paused before the unmount, which a paused Android app puts off', async () => {
  const { release } = await show('main', true);
  expect(device.camera.paused).toBe(false);
  await release();
  expect(device.camera.paused).toBe(true);
});

test('the torch is lit once the camera runs', async () => {
  await open('camera', { lens: 'main', torch: true });
  expect(device.camera.props.enableTorch).toBe(false);
  await pass(500);
  expect(device.camera.props.enableTorch).toBe(true);
});

test('the flash fires with a picture that is dropped unwritten', async () => {
  const { hold } = await show('main');
  await hold.fireFlash();
  expect(device.camera.captures).toEqual([{ flash: 'on' }]);
  expect(stillHeld()).toEqual(['camera']);
});

test('the flash does not claim to fire before the camera opens, or after it closes', async () => {
  const { hold, release } = await open('camera', { lens: 'main', torch: false });
  await expect(hold.fireFlash()).rejects.toThrow('not open');
  await pass(500);
  await release();
  await expect(hold.fireFlash()).rejects.toThrow('not open');
});

test('a camera with no light claims neither flash nor torch', async () => {
  for (const camera of cameras()) Object.assign(camera, { hasFlash: false, hasTorch: false });
  expect((await show('main', true)).hold).toBe('unsupported');
  await expect((await show('main')).hold.fireFlash()).rejects.toThrow('no flash');
});
