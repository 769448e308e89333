'worklet';

import type {LumaFrame} from 'features/luma/types';

import {estimateBackground, type Background} from './background';
import {locateBody, type Body} from './body';
import {findClubCandidates} from './clubCandidates';
import {
  addSample,
  createKeyframeSelection,
  type KeyframeSelection,
} from './keyframes';
import {measureMotion, type Motion} from './motion';
import type {ClubCandidate} from './types';

/**
 * The state of one trace on the worker. Each step does a bounded amount of
 * work, so that the caller can report progress and cancel between steps.
 */
export type TraceJob = {
  markerSampleIndexes: number[];
  selection: KeyframeSelection;
  background: Background | null;
  motions: Motion[];
  body: Body | null;
  candidates: ClubCandidate[][];
};

export function createTraceJob(markerSampleIndexes: number[]): TraceJob {
  return {
    markerSampleIndexes,
    selection: createKeyframeSelection(),
    background: null,
    motions: [],
    body: null,
    candidates: [],
  };
}

/** Takes the next decoded frames and returns the number of keyframes so far. */
export function addFrames(job: TraceJob, frames: LumaFrame[]): number {
  const {selection, markerSampleIndexes} = job;
  for (const frame of frames) {
    addSample(
      selection,
      frame,
      markerSampleIndexes.includes(selection.samples.length),
    );
  }
  return selection.keyframes.length;
}

function getFrames(job: TraceJob): LumaFrame[] {
  return job.selection.keyframes.map(keyframe => keyframe.frame);
}

function getBackground(job: TraceJob): Background {
  job.background ??= estimateBackground(getFrames(job), job.selection.gain);
  return job.background;
}

function measureKeyframe(job: TraceJob, keyframeIndex: number): void {
  job.motions.push(
    measureMotion(getFrames(job), keyframeIndex, getBackground(job)),
  );
}

export function getBody(job: TraceJob): Body {
  job.body ??= locateBody(job.motions);
  return job.body;
}

function searchKeyframe(job: TraceJob, keyframeIndex: number): void {
  job.candidates.push(
    findClubCandidates(
      job.motions[keyframeIndex],
      getBackground(job),
      getBody(job),
    ),
  );
}

const KEYFRAME_STEPS = {
  measure: measureKeyframe,
  search: searchKeyframe,
};

export type KeyframeStep = keyof typeof KEYFRAME_STEPS;

/** Runs a step on keyframes `startIndex` to `endIndex` (exclusive). */
export function runKeyframeStep(
  job: TraceJob,
  step: KeyframeStep,
  startIndex: number,
  endIndex: number,
): void {
  for (
    let keyframeIndex = startIndex;
    keyframeIndex < endIndex;
    keyframeIndex++
  ) {
    KEYFRAME_STEPS[step](job, keyframeIndex);
  }
}
