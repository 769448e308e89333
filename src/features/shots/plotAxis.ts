const STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500, 1000];

/** The multiples of a round step from `min` to `max`: at most `maxCount` of them. */
export function listTicks(
  min: number,
  max: number,
  maxCount: number,
): number[] {
  const step =
    STEPS.find(candidate => (max - min) / candidate < maxCount) ?? max - min;
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({length: count}, (_, index) => (firstIndex + index) * step);
}

/** A linear map from `domain` to `range`. */
export function createScale(
  domain: [number, number],
  range: [number, number],
): (value: number) => number {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return value => range[0] + (value - domain[0]) * slope;
}
