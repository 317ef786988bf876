/** The older scan's value, then the newer one's. */
export type Pair<Value> = readonly [older: Value, newer: Value];

export const mapPair = <From, To>(
  [older, newer]: Pair<From>,
  convert: (value: From) => To,
): Pair<To> => [convert(older), convert(newer)];
