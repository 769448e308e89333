import type {TimedPoint, TracePoint} from 'features/analysis/videoAnalysis';
import {clampPoint, interpolatePoint} from 'features/geometry/points';
import {toSampleTime} from 'features/luma/sampling';
import {toFramePoint, toPicturePoint} from 'features/luma/viewport';

import type {TracePlan} from './planTrace';
import type {PathPoint, SampleMarker} from './types';

/** Keeps the stored document within the server's size limit. */
const MAX_POINT_COUNT = 2000;
/** Stages put a pixel's centre at whole coordinates; a viewport, its corner. */
const PIXEL_CENTER = 0.5;

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function countSamples({sampling}: TracePlan): number {
  return Math.floor(toSampleTime(sampling.endFrameIndex, sampling)) + 1;
}

export function toSampleMarker(
  marker: TimedPoint,
  plan: TracePlan,
): SampleMarker {
  const {x, y} = toFramePoint(marker, plan.viewport);
  const sampleTime = toSampleTime(marker.frameIndex, plan.sampling);
  return {
    x: x - PIXEL_CENTER,
    y: y - PIXEL_CENTER,
    sampleIndex: Math.min(Math.round(sampleTime), countSamples(plan) - 1),
  };
}

function interpolatePath(path: PathPoint[], sampleTime: number): PathPoint {
  const start = path[Math.floor(sampleTime)];
  const end = path[Math.ceil(sampleTime)] ?? start;
  const {x, y} = interpolatePoint(start, end, sampleTime % 1);
  return {
    x: x + PIXEL_CENTER,
    y: y + PIXEL_CENTER,
    confidence: Math.min(start.confidence, end.confidence),
  };
}

/** Turns one point per sample into one per frame, from 0 to 1 in the picture. */
export function toTracePoints(
  path: PathPoint[],
  plan: TracePlan,
  markers: TimedPoint[],
  timestampsMs: readonly number[],
): TracePoint[] {
  const {startFrameIndex, endFrameIndex} = plan.sampling;
  const step = Math.ceil(
    (endFrameIndex - startFrameIndex + 1) / MAX_POINT_COUNT,
  );
  const points: TracePoint[] = [];
  for (
    let frameIndex = startFrameIndex;
    frameIndex <= endFrameIndex;
    frameIndex++
  ) {
    const marker = markers.find(other => other.frameIndex === frameIndex);
    if (marker) {
      points.push({...marker, confidence: 1});
    } else if (frameIndex % step === 0) {
      const point = interpolatePath(
        path,
        toSampleTime(frameIndex, plan.sampling),
      );
      const {x, y} = clampPoint(toPicturePoint(point, plan.viewport));
      points.push({
        frameIndex,
        timestampMs: roundTo(timestampsMs[frameIndex], 2),
        x: roundTo(x, 4),
        y: roundTo(y, 4),
        confidence: roundTo(point.confidence, 2),
      });
    }
  }
  return points;
}
