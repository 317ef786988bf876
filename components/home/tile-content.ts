import { BATTERY_GAUGE_TOP_C, BATTERY_MAX_C } from '@/constants/limits';
import { describeMeasure, type DescribedMeasure } from '@/lib/model/measures';
import { THERMAL_LEVELS } from '@/lib/model/measures/thermal-levels';
import { isPlausibleShare, isPlausibleTemperature, isValidLevel } from '@/lib/phone/plausible';
import type { BatteryReading, Readings } from '@/lib/phone/readings';
import { formatNumber } from '@/utils/format';

/** With no `value`, the tile reads "Not reported". */
export interface TileContent {
  value?: DescribedMeasure;
  /** How full the bar is, from 0 to 1. */
  share?: number;
  caption?: string;
  tooHot?: boolean;
}

function describeCharging({ state, plug }: BatteryReading) {
  if (state === 'charging' && plug === 'cable') return 'Charging by cable';
  if (state === 'charging' && plug === 'pad') return 'Charging wirelessly';
  return describeMeasure('chargeState', state).text;
}

export function describeBattery(battery: BatteryReading): TileContent {
  const { level } = battery;
  const caption = describeCharging(battery);
  if (!isValidLevel(level)) return { caption };
  return { value: describeMeasure('chargePercent', level * 100), share: level, caption };
}

export function describeTemperature({ temperatureC }: BatteryReading): TileContent {
  if (temperatureC === null || !isPlausibleTemperature(temperatureC)) return {};
  const tooHot = temperatureC > BATTERY_MAX_C;
  return {
    value: describeMeasure('tempC', temperatureC),
    share: temperatureC / BATTERY_GAUGE_TOP_C,
    caption: tooHot ? 'Too hot' : temperatureC < 0 ? 'Below freezing' : 'Normal',
    tooHot,
  };
}

export function describeThermalState({ level }: Readings['thermal']): TileContent {
  if (!Object.hasOwn(THERMAL_LEVELS, level)) return {};
  const { heat, tooHot } = THERMAL_LEVELS[level];
  return {
    value: describeMeasure('thermalLevel', level),
    share: heat,
    caption: tooHot ? 'Too hot' : 'iOS gives no degrees',
    tooHot,
  };
}

const ofTotal = (bytes: number) => `of ${describeMeasure('totalBytes', bytes).text}`;

export function describeStorage({ freeBytes, totalBytes }: Readings['storage']): TileContent {
  if (!isPlausibleShare(freeBytes, totalBytes)) return {};
  const share = freeBytes / totalBytes;
  const caption = `${formatNumber(share * 100)}% ${ofTotal(totalBytes)}`;
  return { value: describeMeasure('freeBytes', freeBytes), share, caption };
}

export function describeMemory({ availableBytes, totalBytes }: Readings['memory']): TileContent {
  if (!isPlausibleShare(availableBytes, totalBytes)) return {};
  return {
    value: describeMeasure('availableBytes', availableBytes),
    share: availableBytes / totalBytes,
    caption: ofTotal(totalBytes),
  };
}
