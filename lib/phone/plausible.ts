import { isWithin } from '@/utils/numbers';

/** A phone shuts down well inside these, so a reading beyond them comes from a bad sensor. */
const COLDEST_C = -30;
const HOTTEST_C = 100;

/** Both systems answer -1 when they do not know the battery's level. */
export const isValidLevel = (level: number) => Number.isFinite(level) && isWithin(level, 0, 1);

export const isPlausibleTemperature = (celsius: number) =>
  Number.isFinite(celsius) && isWithin(celsius, COLDEST_C, HOTTEST_C);

/** For free storage or memory. Having none free is plausible; having none at all is not. */
export const isPlausibleShare = (part: number, total: number) =>
  Number.isFinite(part) && Number.isFinite(total) && total > 0 && isWithin(part, 0, total);
