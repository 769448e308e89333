'worklet';

import {
  MIN_TRACE_CONFIDENCE,
  type TraceTarget,
} from 'features/analysis/videoAnalysis';
import type {Point} from 'features/geometry/types';

import {createMarkerStep, createSearchStep, solveClubPath} from './clubPath';
import {fillPath} from './fillPath';
import {findGridMode, getGridOrigin} from './handsGrid';
import {
  createMarkerLikelihood,
  measureHandsLikelihood,
} from './handsLikelihood';
import {
  calculateHandsPosteriors,
  estimateClubLength,
  predictHandsMovements,
} from './handsPath';
import {measurePaces} from './pace';
import {sampleLuma} from './sampleLuma';
import {getBody, type TraceJob} from './traceJob';
import type {ClubEstimate, PathPoint, SampleMarker} from './types';
import {CLUB_WEIGHTS, HANDS_WEIGHTS} from './weights';

/** The stabilised marker of each keyframe, if it has one. */
type KeyframeMarkers = (Point | undefined)[];

/** The probabilities that count as a confidence of 0.5: a wrong line is worse than a broken one. */
const BREAK_PROBABILITIES = {clubHead: 0.65, hands: 0.76};
/** How far each target moves, relative to the club head. */
const MOVEMENT_SCALES = {clubHead: 1, hands: 0.4};
/** A shaft that ends this near the edge has its club head outside the picture. */
const BORDER_PX = 3;

function solveClub(
  job: TraceJob,
  paces: number[],
  markers: KeyframeMarkers,
): ClubEstimate[] {
  return solveClubPath(
    job.candidates.map((candidates, index) => {
      const marker = markers[index];
      if (!marker) {
        return createSearchStep(candidates, paces[index], CLUB_WEIGHTS);
      }
      const luma =
        sampleLuma(job.motions[index].frame, marker.x, marker.y) *
        job.selection.gain;
      return createMarkerStep(marker, luma, paces[index]);
    }),
  );
}

function solveHands(
  job: TraceJob,
  paces: number[],
  markers: KeyframeMarkers,
): PathPoint[] {
  const clubs = solveClub(job, paces, []);
  const bodyCenter = getBody(job).center;
  const markerLumas = markers.flatMap((marker, index) =>
    marker ? [sampleLuma(job.motions[index].frame, marker.x, marker.y)] : [],
  );
  const model = {
    bodyCenter,
    addressPoint:
      markers.find(marker => marker && marker.y > bodyCenter.y) ?? null,
    clubLengthPx: estimateClubLength(clubs),
    markerLuma:
      markerLumas.reduce((sum, luma) => sum + luma) / markerLumas.length,
    gain: job.selection.gain,
    weights: HANDS_WEIGHTS,
  };
  const likelihoods = markers.map((marker, index) =>
    marker
      ? createMarkerLikelihood(marker, bodyCenter)
      : measureHandsLikelihood(
          job.motions[index],
          clubs[index],
          paces[index],
          model,
        ),
  );
  return calculateHandsPosteriors(
    likelihoods,
    predictHandsMovements(clubs, paces),
  ).map(posterior => findGridMode(posterior, getGridOrigin(bodyCenter)));
}

function isNearBorder(
  job: TraceJob,
  keyframeIndex: number,
  point: Point,
): boolean {
  const {frame, sampleIndex} = job.selection.keyframes[keyframeIndex];
  const {shift} = job.selection.samples[sampleIndex];
  const x = point.x + shift.x;
  const y = point.y + shift.y;
  return Math.min(x, y, frame.width - 1 - x, frame.height - 1 - y) < BORDER_PX;
}

/** Returns a point for each sample, as it appears in that sample. */
export function solveTrace(
  job: TraceJob,
  target: TraceTarget,
  sampleMarkers: SampleMarker[],
): PathPoint[] {
  const {keyframes, samples} = job.selection;
  const markers = keyframes.map(({sampleIndex}) => {
    const marker = sampleMarkers.find(
      other => other.sampleIndex === sampleIndex,
    );
    const {shift} = samples[sampleIndex];
    return marker && {x: marker.x - shift.x, y: marker.y - shift.y};
  });
  const solve = target === 'hands' ? solveHands : solveClub;
  const exponent =
    Math.log(MIN_TRACE_CONFIDENCE) / Math.log(BREAK_PROBABILITIES[target]);
  let progress = 0;
  const progresses = samples.map(
    sample => (progress += sample.changeCount + 0.5),
  );

  const knots = solve(job, measurePaces(keyframes), markers).map(
    (point, index) => {
      const marker = markers[index];
      const confidence = isNearBorder(job, index, point)
        ? 0
        : point.confidence ** exponent;
      return {
        x: (marker ?? point).x,
        y: (marker ?? point).y,
        confidence: marker ? 1 : confidence,
        progress: progresses[keyframes[index].sampleIndex],
        isMarker: marker !== undefined,
      };
    },
  );
  return fillPath(knots, progresses, MOVEMENT_SCALES[target]).map(
    ({x, y, confidence}, index) => {
      const {shift} = samples[index];
      return {x: x + shift.x, y: y + shift.y, confidence};
    },
  );
}
