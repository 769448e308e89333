'worklet';

import {weighTransition} from './clubTransition';
import type {ClubCandidate} from './types';

/** The states of the club head in one keyframe: each candidate, or hidden. */
export type LatticeStep = {
  candidates: ClubCandidate[];
  /** The relative likelihood of each candidate. */
  likelihoods: number[];
  /** Positive; negligible where a marker shows the club head. */
  hiddenLikelihood: number;
  pace: number;
};

type Edge = {gap: number; from: number; to: number; weight: number};

/** Forward probabilities, divided by `scale` so that they sum to 1. */
type Forward = {
  visible: number[];
  hidden: number;
  scale: number;
  edges: Edge[];
};

/** An edge can pass over keyframes in which the club head was missed. */
const MAX_GAP = 3;
const VISIBILITY_CHANGE_WEIGHT = 0.04;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listEdges(steps: LatticeStep[], earlier: Forward[]): Edge[] {
  const index = earlier.length;
  const targets = steps[index].candidates;
  const edges: Edge[] = [];
  let paceSum = 0;
  let skippedWeight = 1;
  for (let gap = 1; gap <= Math.min(MAX_GAP, index); gap++) {
    paceSum += steps[index - gap + 1].pace;
    const sources = steps[index - gap].candidates;
    for (let from = 0; from < sources.length; from++) {
      for (let to = 0; to < targets.length; to++) {
        const weight = weighTransition(
          sources[from],
          targets[to],
          gap,
          paceSum / gap,
        );
        if (weight > 0) {
          edges.push({gap, from, to, weight: weight * skippedWeight});
        }
      }
    }
    skippedWeight *=
      steps[index - gap].hiddenLikelihood / earlier[index - gap].scale;
  }
  return edges;
}

function runForward(steps: LatticeStep[]): Forward[] {
  const forwards: Forward[] = [];
  steps.forEach(({likelihoods, hiddenLikelihood}, index) => {
    const wasHidden = index > 0 ? forwards[index - 1].hidden : 1;
    const edges = listEdges(steps, forwards);
    const arriving = likelihoods.map(
      () => wasHidden * VISIBILITY_CHANGE_WEIGHT,
    );
    for (const {gap, from, to, weight} of edges) {
      arriving[to] += forwards[index - gap].visible[from] * weight;
    }
    const visible = arriving.map((value, to) => value * likelihoods[to]);
    const hidden =
      hiddenLikelihood *
      (wasHidden + (1 - wasHidden) * VISIBILITY_CHANGE_WEIGHT);
    const scale = sumValues(visible) + hidden;
    forwards.push({
      visible: visible.map(value => value / scale),
      hidden: hidden / scale,
      scale,
      edges,
    });
  });
  return forwards;
}

/** The probability of each candidate given all keyframes (forward-backward). */
export function calculatePosteriors(steps: LatticeStep[]): number[][] {
  const forwards = runForward(steps);
  const lastIndex = steps.length - 1;
  const backwards = steps.map(({candidates}, index) =>
    candidates.map((): number => (index === lastIndex ? 1 : 0)),
  );
  let hiddenBackward = 1;
  for (let index = lastIndex; index > 0; index--) {
    const {likelihoods, hiddenLikelihood} = steps[index];
    const {scale, edges} = forwards[index];
    const onward = backwards[index].map(
      (value, to) => (value * likelihoods[to]) / scale,
    );
    const hiddenOnward = (hiddenBackward * hiddenLikelihood) / scale;
    backwards[index - 1] = backwards[index - 1].map(
      value => value + hiddenOnward * VISIBILITY_CHANGE_WEIGHT,
    );
    for (const {gap, from, to, weight} of edges) {
      backwards[index - gap][from] += weight * onward[to];
    }
    hiddenBackward =
      hiddenOnward + sumValues(onward) * VISIBILITY_CHANGE_WEIGHT;
  }
  return forwards.map(({visible}, index) =>
    visible.map((value, slot) => value * backwards[index][slot]),
  );
}
