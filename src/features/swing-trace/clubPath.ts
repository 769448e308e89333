'worklet';

import type {Point} from 'features/geometry/types';

import {calculatePosteriors, sumValues, type LatticeStep} from './clubLattice';
import type {ClubCandidate, ClubEstimate} from './types';
import type {ClubFeatures} from './weights';

const MAX_STEP_CANDIDATE_COUNT = 10;
/** Candidates this close are parts of the same club head. */
const CLUSTER_RADIUS_PX = 8;
const MARKER_HIDDEN_LIKELIHOOD = 1e-12;

function calculateLikelihood(
  {features}: ClubCandidate,
  weights: ClubFeatures,
): number {
  const names = Object.keys(weights) as (keyof ClubFeatures)[];
  return features
    ? Math.exp(sumValues(names.map(name => weights[name] * features[name])))
    : 1;
}

export function createSearchStep(
  candidates: ClubCandidate[],
  pace: number,
  weights: ClubFeatures,
): LatticeStep {
  const best = candidates
    .map(candidate => ({
      candidate,
      likelihood: calculateLikelihood(candidate, weights),
    }))
    .sort((a, b) => b.likelihood - a.likelihood)
    .slice(0, MAX_STEP_CANDIDATE_COUNT);
  return {
    candidates: best.map(entry => entry.candidate),
    likelihoods: best.map(entry => entry.likelihood),
    hiddenLikelihood: 1,
    pace,
  };
}

export function createMarkerStep(
  {x, y}: Point,
  luma: number,
  pace: number,
): LatticeStep {
  const shaft = {
    origin: {x, y},
    direction: {x: 0, y: -1},
    length: 0,
    support: 0,
  };
  return {
    candidates: [{x, y, shaft, reliability: 0, luma, features: null}],
    likelihoods: [1],
    hiddenLikelihood: MARKER_HIDDEN_LIKELIHOOD,
    pace,
  };
}

/** The mean of the likeliest candidate and those around it. */
function estimateClub(
  candidates: ClubCandidate[],
  posteriors: number[],
): ClubEstimate {
  const bestPosterior = Math.max(0, ...posteriors);
  if (bestPosterior === 0) {
    return {x: 0, y: 0, confidence: 0, candidate: null};
  }
  const candidate = candidates[posteriors.indexOf(bestPosterior)];
  const masses = candidates.map(({x, y}, slot) =>
    Math.hypot(x - candidate.x, y - candidate.y) <= CLUSTER_RADIUS_PX
      ? posteriors[slot]
      : 0,
  );
  const mass = sumValues(masses);
  return {
    x: sumValues(candidates.map(({x}, slot) => x * masses[slot])) / mass,
    y: sumValues(candidates.map(({y}, slot) => y * masses[slot])) / mass,
    confidence: Math.min(mass, 1),
    candidate,
  };
}

/** Estimates the club in each keyframe from the evidence of all of them. */
export function solveClubPath(steps: LatticeStep[]): ClubEstimate[] {
  return calculatePosteriors(steps).map((posteriors, index) =>
    estimateClub(steps[index].candidates, posteriors),
  );
}
