import {fitTrajectory} from 'features/ball-trajectory/fitTrajectory';
import type {Trajectory} from 'features/ball-trajectory/types';
import type {Size} from 'features/geometry/types';
import {
  calculatePowerPoint,
  type PowerPoint,
} from 'features/power-point/powerPoint';

import {createTraceCurve, type TraceCurve} from './traceCurve';
import {isConfident, listTraceSegments, type SwingPhase} from './traceLine';
import {
  TRACE_TARGETS,
  type TraceTarget,
  type VideoAnalysis,
} from './videoAnalysis';

export type AnalysisLayer = 'trace' | 'ballFlight' | 'powerPoint';
export type AnalysisLayers = Record<AnalysisLayer, boolean>;

/** The geometry of the visible layers, for all frames of a picture of `size`. */
export type AnalysisScene = {
  size: Size;
  lines: {target: TraceTarget; phase: SwingPhase; curve: TraceCurve}[];
  /** The ball flight and the power point show from this frame on. */
  departureFrameIndex: number;
  trajectory: Trajectory | null;
  powerPoint: PowerPoint | null;
};

function listLines(
  {traces, keyPositions}: VideoAnalysis,
  size: Size,
): AnalysisScene['lines'] {
  return TRACE_TARGETS.flatMap(target => {
    const trace = traces[target];
    return (trace ? listTraceSegments(trace, keyPositions) : []).map(
      ({phase, points}) => ({
        target,
        phase,
        curve: createTraceCurve(points, size),
      }),
    );
  });
}

function findPowerPoint(
  {ball, keyPositions, traces}: VideoAnalysis,
  size: Size,
): PowerPoint | null {
  return (
    ball &&
    calculatePowerPoint({
      ball: {...ball, departureFrameIndex: ball.departure.frameIndex},
      topFrameIndex: keyPositions?.top.frameIndex ?? null,
      clubHeadPoints: traces.clubHead?.points.filter(isConfident) ?? [],
      pictureSize: size,
    })
  );
}

export function createAnalysisScene(
  analysis: VideoAnalysis,
  layers: AnalysisLayers,
  size: Size,
): AnalysisScene {
  const {ball} = analysis;
  return {
    size,
    lines: layers.trace ? listLines(analysis, size) : [],
    departureFrameIndex: ball?.departure.frameIndex ?? Infinity,
    trajectory:
      layers.ballFlight && ball
        ? fitTrajectory(ball, size, ball.landingPoint)
        : null,
    powerPoint: layers.powerPoint ? findPowerPoint(analysis, size) : null,
  };
}

/** Equal for frames on which the scene looks the same; undefined where it is empty. */
export function getSceneKey(
  scene: AnalysisScene,
  frameIndex: number,
): string | undefined {
  const grownFrameIndexes = scene.lines
    .filter(({curve}) => frameIndex > curve.start.frameIndex)
    .map(({curve}) =>
      Math.min(frameIndex, curve.pieces.at(-1)?.end.frameIndex ?? 0),
    );
  const hasBallGraphics =
    frameIndex >= scene.departureFrameIndex &&
    (scene.trajectory ?? scene.powerPoint) !== null;
  return (
    [...grownFrameIndexes, ...(hasBallGraphics ? ['ball'] : [])].join() ||
    undefined
  );
}
