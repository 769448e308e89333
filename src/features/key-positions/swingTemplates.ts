/** The motion of a typical swing, in bins; both signals have a norm of 1. */
export type SwingTemplate = {
  /** How long the golfer waits at the top, in downswing durations. */
  pause: number;
  energy: number[];
  vertical: number[];
};

/** A time in downswing durations from the top, and a value. */
type Knot = readonly [time: number, value: number];

export const BINS_PER_DOWNSWING = 4;
export const BINS_BEFORE_TOP = 20;
export const BIN_COUNT = 38;

const ENERGY_KNOTS: Knot[] = [
  [-3.5, 0],
  [-1, 1],
  [0, 0],
  [0.5, 2],
  [4, 0],
];
const VERTICAL_KNOTS: Knot[] = [
  [-2.5, 0],
  [-1, -1],
  [0, 0],
  [0.5, 1],
  [1, -1],
  [2, -1],
  [2.5, 0],
];
const PAUSES = [0, 0.75, 1.5, 2.25];

function interpolateKnots(knots: Knot[], time: number): number {
  const nextIndex = knots.findIndex(([knotTime]) => knotTime > time);
  if (nextIndex <= 0) {
    return 0;
  }
  const [startTime, startValue] = knots[nextIndex - 1];
  const [endTime, endValue] = knots[nextIndex];
  const fraction = (time - startTime) / (endTime - startTime);
  return startValue + fraction * (endValue - startValue);
}

function sampleKnots(knots: Knot[], pause: number): number[] {
  return Array.from({length: BIN_COUNT}, (_, bin) => {
    const time = (bin + 0.5 - BINS_BEFORE_TOP) / BINS_PER_DOWNSWING;
    return interpolateKnots(knots, time < 0 ? Math.min(time + pause, 0) : time);
  });
}

function subtractMean(values: number[]): number[] {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.map(value => value - mean);
}

function normalize(values: number[]): number[] {
  const norm = Math.hypot(...values);
  return values.map(value => value / norm);
}

export const SWING_TEMPLATES: SwingTemplate[] = PAUSES.map(pause => ({
  pause,
  energy: normalize(subtractMean(sampleKnots(ENERGY_KNOTS, pause))),
  vertical: normalize(sampleKnots(VERTICAL_KNOTS, pause)),
}));
