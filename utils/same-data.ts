/** Compares what would be stored or shown, so functions and undefined fields do not count. */
export const isSameData = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);
