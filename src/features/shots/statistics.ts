import {compareClubs} from './clubs';
import {METRICS, type Metric} from './shotMetrics';
import type {Shot} from './types';

/**
 * The median is the typical carry, so that one mishit does not move it. The
 * spread is from the 10th to the 90th percentile.
 */
export type CarryDistribution = {
  lowM: number;
  medianM: number;
  highM: number;
};

export type ClubStatistics = {
  club: string;
  shotCount: number;
  /** Null if no shot has a carry. */
  carry: CarryDistribution | null;
};

function listValues(shots: readonly Shot[], metric: Metric): number[] {
  return shots.map(METRICS[metric].readValue).filter(value => value !== null);
}

/** In SI units. Shots without the value are left out. */
export function calculateMean(
  shots: readonly Shot[],
  metric: Metric,
): number | null {
  const values = listValues(shots, metric);
  return values.length === 0
    ? null
    : values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function findMaximum(
  shots: readonly Shot[],
  metric: Metric,
): number | null {
  const values = listValues(shots, metric);
  return values.length === 0
    ? null
    : values.reduce((maximum, value) => Math.max(maximum, value));
}

function calculateQuantile(
  sortedValues: Float64Array,
  fraction: number,
): number {
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)];
  const upper = sortedValues[Math.ceil(position)];
  return lower + (upper - lower) * (position % 1);
}

function describeCarry(shots: readonly Shot[]): CarryDistribution | null {
  // A typed array sorts numbers without a comparator, which is slow on Hermes.
  const carriesM = new Float64Array(listValues(shots, 'carry')).sort();
  if (carriesM.length === 0) {
    return null;
  }
  return {
    lowM: calculateQuantile(carriesM, 0.1),
    medianM: calculateQuantile(carriesM, 0.5),
    highM: calculateQuantile(carriesM, 0.9),
  };
}

/** One entry for each club in `shots`, longest club first. */
export function calculateClubStatistics(
  shots: readonly Shot[],
): ClubStatistics[] {
  const shotsByClub = new Map<string, Shot[]>();
  shots.forEach(shot => {
    const clubShots = shotsByClub.get(shot.club);
    if (clubShots) {
      clubShots.push(shot);
    } else {
      shotsByClub.set(shot.club, [shot]);
    }
  });
  return Array.from(shotsByClub, ([club, clubShots]) => ({
    club,
    shotCount: clubShots.length,
    carry: describeCarry(clubShots),
  })).sort((first, second) => compareClubs(first.club, second.club));
}
