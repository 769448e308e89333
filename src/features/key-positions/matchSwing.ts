'worklet';

import {readSum, type MotionSignals} from './signals';
import {
  BIN_COUNT,
  BINS_BEFORE_TOP,
  BINS_PER_DOWNSWING,
  SWING_TEMPLATES,
} from './swingTemplates';

/** Where a swing template fits the motion. Times are in sampled frames. */
export type SwingMatch = {
  topTime: number;
  downswingDuration: number;
  /** The wait at the top, in downswing durations. */
  pause: number;
  /** The mean cosine similarity of the two signals, at most 1. */
  similarity: number;
  /** `similarity`, weighted to prefer strong motion. */
  score: number;
};

export type SwingSearch = {
  minDuration: number;
  maxDuration: number;
  durationFactor: number;
  /** How many top times are tried within one bin. */
  stepsPerBin: number;
};

type Bins = {energy: Float64Array; vertical: Float64Array};

/** The least video before and after the top, in downswing durations. */
const MIN_LEAD = 1.5;
const MIN_TAIL = 1.4;
const STRENGTH_EXPONENT = 0.3;
const PAUSE_PENALTY = 0.05;

function averageBins(
  signals: MotionSignals,
  startTime: number,
  binDuration: number,
  binCount: number,
): Bins {
  const energy = new Float64Array(binCount);
  const vertical = new Float64Array(binCount);
  let energySum = readSum(signals.energySums, startTime);
  let verticalSum = readSum(signals.verticalSums, startTime);
  for (let bin = 0; bin < binCount; bin++) {
    const endTime = startTime + (bin + 1) * binDuration;
    const nextEnergySum = readSum(signals.energySums, endTime);
    const nextVerticalSum = readSum(signals.verticalSums, endTime);
    energy[bin] = Math.sqrt(
      Math.max(nextEnergySum - energySum, 0) / binDuration,
    );
    vertical[bin] = nextVerticalSum - verticalSum;
    energySum = nextEnergySum;
    verticalSum = nextVerticalSum;
  }
  return {energy, vertical};
}

function matchTemplates(
  bins: Bins,
  firstBin: number,
): Pick<SwingMatch, 'pause' | 'similarity' | 'score'> {
  const {energy, vertical} = bins;
  let sum = 0;
  let squareSum = 0;
  let verticalSquareSum = 0;
  for (let bin = firstBin; bin < firstBin + BIN_COUNT; bin++) {
    const value = energy[bin];
    sum += value;
    squareSum += value * value;
    verticalSquareSum += vertical[bin] * vertical[bin];
  }
  const energyNorm = Math.sqrt(squareSum - (sum * sum) / BIN_COUNT);
  const verticalNorm = Math.sqrt(verticalSquareSum);
  let pause = 0;
  let similarity = 0;
  for (let index = 0; index < SWING_TEMPLATES.length; index++) {
    const template = SWING_TEMPLATES[index];
    const {energy: expectedEnergy, vertical: expectedVertical} = template;
    let energyProduct = 0;
    let verticalProduct = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      energyProduct += energy[firstBin + bin] * expectedEnergy[bin];
      verticalProduct += vertical[firstBin + bin] * expectedVertical[bin];
    }
    const templateSimilarity =
      (energyProduct / energyNorm + verticalProduct / verticalNorm) / 2 -
      PAUSE_PENALTY * template.pause;
    if (templateSimilarity > similarity) {
      similarity = templateSimilarity;
      pause = template.pause;
    }
  }
  const score =
    similarity > 0 ? similarity * energyNorm ** STRENGTH_EXPONENT : 0;
  return {pause, similarity, score};
}

function matchDuration(
  signals: MotionSignals,
  downswingDuration: number,
  phase: number,
): SwingMatch[] {
  const binDuration = downswingDuration / BINS_PER_DOWNSWING;
  const firstTopTime = MIN_LEAD * downswingDuration + phase * binDuration;
  const lastTopTime = signals.pairCount - MIN_TAIL * downswingDuration;
  const topCount = Math.floor((lastTopTime - firstTopTime) / binDuration) + 1;
  if (topCount <= 0) {
    return [];
  }
  const startTime = firstTopTime - BINS_BEFORE_TOP * binDuration;
  const bins = averageBins(
    signals,
    startTime,
    binDuration,
    topCount + BIN_COUNT,
  );
  const matches: SwingMatch[] = [];
  for (let topBin = 0; topBin < topCount; topBin++) {
    const topIndex = topBin + BINS_BEFORE_TOP;
    // Motion always grows after the top, which rules out half of all times.
    if (bins.energy[topIndex + 2] > bins.energy[topIndex - 1]) {
      const {pause, similarity, score} = matchTemplates(bins, topBin);
      const topTime = firstTopTime + topBin * binDuration;
      matches.push({topTime, downswingDuration, pause, similarity, score});
    }
  }
  return matches;
}

/** Returns up to `maxCount` swings that do not overlap, best first. */
export function matchSwings(
  signals: MotionSignals,
  search: SwingSearch,
  maxCount: number,
): SwingMatch[] {
  let remaining: SwingMatch[] = [];
  for (
    let duration = search.minDuration;
    duration <= search.maxDuration;
    duration *= search.durationFactor
  ) {
    for (let step = 0; step < search.stepsPerBin; step++) {
      matchDuration(signals, duration, step / search.stepsPerBin).forEach(
        match => match.score > 0 && remaining.push(match),
      );
    }
  }
  const swings: SwingMatch[] = [];
  while (swings.length < maxCount && remaining.length > 0) {
    const best = remaining.reduce((a, b) => (b.score > a.score ? b : a));
    swings.push(best);
    remaining = remaining.filter(
      match =>
        Math.abs(match.topTime - best.topTime) >
        2 * (match.downswingDuration + best.downswingDuration),
    );
  }
  return swings;
}
