import {
  describeBattery,
  describeMemory,
  describeStorage,
  describeTemperature,
  describeThermalState,
} from '@/components/home/tile-content';

const BATTERY = {
  level: 0.82,
  state: 'unplugged',
  plug: 'none',
  temperatureC: 31.2,
  rawVoltage: 4012,
};

const words = ({ value, caption }) => `${value?.text} / ${caption}`.replaceAll('\u00A0', ' ');

test.each([
  [{}, '82% / On battery'],
  [{ level: 0 }, '0% / On battery'],
  [{ state: 'charging', plug: 'cable' }, '82% / Charging by cable'],
  [{ state: 'charging', plug: 'pad' }, '82% / Charging wirelessly'],
  [{ state: 'charging', plug: 'hidden' }, '82% / Charging'],
  [{ state: 'held', plug: 'cable' }, '82% / Plugged in, not charging'],
  [{ level: 1, state: 'full', plug: 'cable' }, '100% / Fully charged'],
])('a battery with %j reads "%s"', (changes, expected) => {
  expect(words(describeBattery({ ...BATTERY, ...changes }))).toBe(expected);
});

test.each([-1, 1.01, 82, NaN, null])('a battery level of %s shows no figure', (level) => {
  expect(describeBattery({ ...BATTERY, level })).toEqual({ caption: 'On battery' });
});

test.each([
  [45, '45.0 °C / Normal'],
  [45.1, '45.1 °C / Too hot'],
  [0, '0.0 °C / Normal'],
  [-4, '−4.0 °C / Below freezing'],
])('a temperature of %s reads "%s"', (temperatureC, expected) => {
  expect(words(describeTemperature({ ...BATTERY, temperatureC }))).toBe(expected);
});

test.each([null, NaN, -273, 6553.5])('a temperature of %s shows nothing', (temperatureC) => {
  expect(describeTemperature({ ...BATTERY, temperatureC })).toEqual({});
});

test('the thermal state is given in words, and flagged from "serious"', () => {
  expect(words(describeThermalState({ level: 'nominal' }))).toBe('Normal / iOS gives no degrees');
  expect(words(describeThermalState({ level: 'serious' }))).toBe('Serious / Too hot');
  expect(describeThermalState({ level: 'molten' })).toEqual({});
});

test('storage and memory are in decimal gigabytes', () => {
  expect(words(describeStorage({ freeBytes: 61.4e9, totalBytes: 128e9 }))).toBe(
    '61.4 GB / 48% of 128.0 GB',
  );
  expect(words(describeStorage({ freeBytes: 0, totalBytes: 128e9 }))).toBe(
    '0.0 GB / 0% of 128.0 GB',
  );
  expect(words(describeMemory({ availableBytes: 3.1e9, totalBytes: 7.6e9 }))).toBe(
    '3.1 GB / of 7.6 GB',
  );
});

test.each([
  [0, 0],
  [-1, 8e9],
  [9e9, 8e9],
  [NaN, 8e9],
  [null, 8e9],
  [1e9, Infinity],
])('%s bytes free of %s shows nothing', (free, totalBytes) => {
  expect(describeStorage({ freeBytes: free, totalBytes })).toEqual({});
  expect(describeMemory({ availableBytes: free, totalBytes })).toEqual({});
});
