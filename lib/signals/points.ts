import * as vec3 from 'gl-matrix/vec3';

export type Point = [x: number, y: number, z: number];
export type Axis = 0 | 1 | 2;

export const AXES: Axis[] = [0, 1, 2];

export const origin = (): Point => [0, 0, 0];
export const { dot, distance, length } = vec3;
export const minus = (a: Point, b: Point) => vec3.subtract(origin(), a, b) as Point;
export const cross = (a: Point, b: Point) => vec3.cross(origin(), a, b) as Point;
export const times = (a: Point, b: Point) => vec3.multiply(origin(), a, b) as Point;
export const scaled = (a: Point, by: number) => vec3.scale(origin(), a, by) as Point;
export const between = (a: Point, b: Point, share: number) =>
  vec3.lerp(origin(), a, b, share) as Point;

export const sumOf = <Item>(items: Item[], measure: (item: Item) => number) =>
  items.reduce((sum, item) => sum + measure(item), 0);

/** Zero for no items. */
export const shareOf = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / (items.length || 1);

/** NaN for no values. */
export const quantile = (values: number[], share: number) =>
  new Float64Array(values).sort()[Math.round(share * (values.length - 1))] ?? NaN;

export function meanOf(points: Point[]) {
  const mean = origin();
  for (const point of points) vec3.scaleAndAdd(mean, mean, point, 1 / points.length);
  return mean;
}

/** The root mean square distance from the mean. */
export const spreadOf = (points: Point[], mean = meanOf(points)) =>
  Math.sqrt(sumOf(points, (point) => vec3.squaredDistance(point, mean)) / (points.length || 1));

/** Drops each point that is near the last one kept, so that a long rest counts once. */
export function thinned(points: Point[], gap: number) {
  const kept = points.slice(0, 1);
  for (const point of points) if (distance(point, kept.at(-1)!) >= gap) kept.push(point);
  return kept;
}

/**
 * The point whose dot product with each row comes nearest to that row's value, by least squares.
 * `damping` holds it to zero in any direction that the rows say nothing of.
 */
export function bestFit(equations: [row: Point, value: number][], damping: number): Point {
  const [a, b, c, sum] = [origin(), origin(), origin(), origin()];
  a[0] = b[1] = c[2] = damping;
  for (const [row, value] of equations) {
    [a, b, c].forEach((column, axis) => vec3.scaleAndAdd(column, column, row, row[axis]!));
    vec3.scaleAndAdd(sum, sum, row, value);
  }
  const cofactors = [cross(b, c), cross(c, a), cross(a, b)];
  return cofactors.map((cofactor) => dot(sum, cofactor) / dot(a, cofactors[0]!)) as Point;
}

/** `misfit` is how far off the sphere all but the worst tenth lie, as a share of its radius. */
export function fitSphere(points: Point[]) {
  const mean = meanOf(points);
  const spread = spreadOf(points, mean);
  const shift = bestFit(
    points.map((point) => [minus(mean, point), (distance(point, mean) ** 2 - spread ** 2) / 2]),
    1e-4 * spread ** 2 * points.length || 1,
  );
  const centre = minus(mean, shift);
  const radius = Math.hypot(spread, length(shift));
  const misses = points.map((point) => Math.abs(distance(point, centre) / radius - 1));
  return { centre, radius, misfit: quantile(misses, 0.9) };
}
