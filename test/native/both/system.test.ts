import { Appearance } from 'react-native';

import { createDeviceSystem } from '@/lib/system/native/device-system';

import { moveApp } from '../support/app-state';
import { stillHeld } from '../support/device';

test('the splash stays until it is hidden', () => {
  const system = createDeviceSystem();
  expect(stillHeld()).toEqual(['splash']);
  system.hideSplash();
  expect(stillHeld()).toEqual([]);
});

test('a system sheet over the app is not a trip to the background', () => {
  const changes = [];
  const stop = createDeviceSystem().onForegroundChange((change) => changes.push(change));
  ['inactive', 'active', 'inactive', 'background', 'background', 'active'].forEach(moveApp);
  stop();
  moveApp('background');
  expect(changes).toEqual([false, true]);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s appearance is given to the system as %s', (appearance, scheme) => {
  const set = jest.spyOn(Appearance, 'setColorScheme');
  createDeviceSystem().applyAppearance(appearance);
  expect(set).toHaveBeenLastCalledWith(scheme);
});
