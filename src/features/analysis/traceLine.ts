import {
  MIN_TRACE_CONFIDENCE,
  type KeyPositions,
  type Trace,
  type TracePoint,
} from './videoAnalysis';

export type SwingPhase = 'backswing' | 'downswing';

/** An unbroken part of a trace that is drawn in one colour. */
export type TraceSegment = {phase: SwingPhase; points: TracePoint[]};

/** At address and at the finish a still club is not seen, which is no loss. */
const MIN_END_BREAK_SHARE = 0.15;

export function isConfident(point: TracePoint): boolean {
  return point.confidence >= MIN_TRACE_CONFIDENCE;
}

/** Null if the key positions belong to another swing of the video than the trace. */
function matchKeyPositions(
  {points}: Trace,
  keyPositions: KeyPositions | null,
): KeyPositions | null {
  const topFrameIndex = keyPositions?.top.frameIndex ?? -1;
  const isTopTraced =
    points.some(point => point.frameIndex <= topFrameIndex) &&
    points.some(point => point.frameIndex >= topFrameIndex);
  return isTopTraced ? keyPositions : null;
}

/** The points from address to finish, and on to any marker beyond them. */
export function getSwingPoints(
  trace: Trace,
  keyPositions: KeyPositions | null,
): TracePoint[] {
  const swing = matchKeyPositions(trace, keyPositions);
  if (!swing) {
    return trace.points;
  }
  const frameIndexes = [swing.address, swing.finish, ...trace.markers].map(
    time => time.frameIndex,
  );
  const startFrameIndex = Math.min(...frameIndexes);
  const endFrameIndex = Math.max(...frameIndexes);
  return trace.points.filter(
    ({frameIndex}) =>
      frameIndex >= startFrameIndex && frameIndex <= endFrameIndex,
  );
}

/** Groups consecutive points that are all confident or all not. */
function splitByConfidence(points: TracePoint[]): TracePoint[][] {
  const runs: TracePoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || isConfident(point) !== isConfident(points[index - 1])) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
  });
  return runs;
}

export function listTraceSegments(
  trace: Trace,
  keyPositions: KeyPositions | null,
): TraceSegment[] {
  const topFrameIndex =
    matchKeyPositions(trace, keyPositions)?.top.frameIndex ?? -1;
  return splitByConfidence(getSwingPoints(trace, keyPositions))
    .filter(run => isConfident(run[0]))
    .flatMap((run): TraceSegment[] => [
      {
        phase: 'backswing',
        points: run.filter(point => point.frameIndex <= topFrameIndex),
      },
      {
        phase: 'downswing',
        points: run.filter(point => point.frameIndex >= topFrameIndex),
      },
    ])
    .filter(segment => segment.points.length > 0);
}

/** The first frame of each break in the line. */
export function listBreakFrameIndexes(
  trace: Trace,
  keyPositions: KeyPositions | null,
): number[] {
  const points = getSwingPoints(trace, keyPositions);
  const runs = splitByConfidence(points);
  return runs.flatMap((run, index) => {
    const isAtEnd = index === 0 || index === runs.length - 1;
    if (
      isConfident(run[0]) ||
      (isAtEnd && run.length < MIN_END_BREAK_SHARE * points.length)
    ) {
      return [];
    }
    // Before the first confident point, the line breaks on the way backwards.
    return [run[index === 0 ? run.length - 1 : 0].frameIndex];
  });
}
