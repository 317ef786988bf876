/** A sensor may report only on a change, so each level stands until the next. */
export interface Level {
  value: number;
  at: number;
}

/** Over two samples at Android's usual five a second, and under the time that a hand stays. */
const STANDING_MS = 450;
const WINDOW_MS = 6_000;
const MOST_LEVELS = 150;
/** How far the light on a phone in the hand wanders in half a second. */
const CALM_SPREAD = 1.25;
/** A hand's edge can flick the reading once on its way in, and once on its way out. */
const STRAY_FLICKS = 2;
const RESTLESS_FLICKS = 6;

/** Adds a level, and drops those that ended too long ago to matter. */
export const withLevel = (levels: Level[], level: Level) =>
  [...levels, level]
    .filter((_, index, all) => level.at - (all[index + 1] ?? level).at <= WINDOW_MS)
    .slice(-MOST_LEVELS);

/**
 * The lowest level that the reading stayed under for a while, the highest that it stayed above, and
 * the highest at which it was calm.
 */
function standingRange(levels: Level[], now: number) {
  let [low, high, calm] = [Infinity, 0, 0];
  levels.forEach((first, index) => {
    const until = first.at + STANDING_MS;
    if (until > now) return;
    let [least, most] = [first.value, first.value];
    for (const { value, at } of levels.slice(index)) {
      if (at >= until) break;
      [least, most] = [Math.min(least, value), Math.max(most, value)];
    }
    [low, high] = [Math.min(low, most), Math.max(high, least)];
    if (most <= least * CALM_SPREAD) calm = Math.max(calm, least);
  });
  return { low, high, calm };
}

/** How often the reading crossed `line` and came back too soon for a hand to have done it. */
function countFlicks(levels: Level[], line: number) {
  const isUnder = (level: Level) => level.value <= line;
  const crossings = levels.filter(
    (level, index) => isUnder(level) !== isUnder(levels[index - 1] ?? level),
  );
  return crossings.filter(
    ({ at }, index) => at - (crossings[index - 1]?.at ?? -Infinity) < STANDING_MS,
  ).length;
}

/** A hand takes at least half of the reading away, and stays. Noise does not stay. */
export function judgeCovering(levels: Level[], now: number) {
  const { low, high, calm } = standingRange(levels, now);
  const flicks = countFlicks(levels, high / 2);
  return {
    low,
    high,
    followedHand: calm > 0 && low <= calm / 2 && flicks <= STRAY_FLICKS,
    restless: flicks >= RESTLESS_FLICKS,
  };
}

export type Covering = ReturnType<typeof judgeCovering>;
