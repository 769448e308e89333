import type {
  KeyPositions,
  TimedPoint,
  VideoAnalysis,
} from 'features/analysis/videoAnalysis';
import {locateSwings} from 'features/key-positions/locateSwings';
import type {SwingEstimate} from 'features/key-positions/types';
import type {FrameSource} from 'features/luma/frameSource';
import {
  calculateFrameIntervalMs,
  createSampling,
  type FrameSampling,
} from 'features/luma/sampling';
import {
  createFullViewport,
  createViewport,
  type Viewport,
} from 'features/luma/viewport';

/** The frames and the part of the picture that a trace decodes. */
export type TracePlan = {sampling: FrameSampling; viewport: Viewport};

export type KnownSwing = Pick<VideoAnalysis, 'keyPositions' | 'golfer'>;

const GOLFER_HEIGHT_PX = 125;
/** The crop around the golfer's centre, in golfer heights. */
const CROP = {side: 1.2, above: 1.15, below: 1, markerMargin: 0.2};
const FULL_PICTURE_PIXEL_COUNT = 57_600;
/** The least range around the top, in downswing durations. */
const RANGE = {before: 4, after: 5};
/** How far from the top a marker still belongs to the swing, likewise. */
const REACH = {before: 14, after: 9};
/** Real time in which a golfer may stand at address, whatever the tempo. */
const MIN_REACH_BEFORE_MS = 5000;
/** The range on each side of the marker when no swing is found near it. */
const FALLBACK_RANGE_MS = 15_000;
const FALLBACK_MAX_FRAME_COUNT = 450;
const MAX_SAMPLE_COUNT = 520;

function toSwingEstimate(
  {size}: FrameSource,
  {keyPositions, golfer}: KnownSwing,
): SwingEstimate | null {
  return (
    keyPositions &&
    golfer && {
      topFrameIndex: keyPositions.top.frameIndex,
      downswingFrameCount:
        keyPositions.impact.frameIndex - keyPositions.top.frameIndex,
      golferCenterPx: {
        x: golfer.center.x * size.width,
        y: golfer.center.y * size.height,
      },
      golferHeightPx: golfer.height * size.height,
    }
  );
}

function isWithinReach(
  source: FrameSource,
  swing: SwingEstimate,
  marker: TimedPoint,
): boolean {
  const offset = marker.frameIndex - swing.topFrameIndex;
  const before = Math.max(
    REACH.before * swing.downswingFrameCount,
    MIN_REACH_BEFORE_MS / calculateFrameIntervalMs(source),
  );
  return offset >= -before && offset <= REACH.after * swing.downswingFrameCount;
}

function sampleRange(
  source: FrameSource,
  frameIndexes: number[],
): FrameSampling {
  const range = createSampling(
    source,
    Math.min(...frameIndexes),
    Math.max(...frameIndexes),
    1,
  );
  const frameCount = range.endFrameIndex - range.startFrameIndex + 1;
  return {...range, stride: Math.ceil(frameCount / MAX_SAMPLE_COUNT)};
}

function cropToGolfer(
  {size}: FrameSource,
  swing: SwingEstimate,
  markers: TimedPoint[],
): Viewport {
  const {golferCenterPx: center, golferHeightPx: height} = swing;
  const margin = CROP.markerMargin * height;
  const xs = markers.map(marker => marker.x * size.width);
  const ys = markers.map(marker => marker.y * size.height);
  const bounds = {
    left: Math.min(center.x - CROP.side * height, Math.min(...xs) - margin),
    right: Math.max(center.x + CROP.side * height, Math.max(...xs) + margin),
    top: Math.min(center.y - CROP.above * height, Math.min(...ys) - margin),
    bottom: Math.max(center.y + CROP.below * height, Math.max(...ys) + margin),
  };
  return createViewport(bounds, size, GOLFER_HEIGHT_PX / height);
}

function planSwing(
  source: FrameSource,
  swing: SwingEstimate,
  markers: TimedPoint[],
  keyPositions: KeyPositions | null,
): TracePlan {
  const {topFrameIndex, downswingFrameCount} = swing;
  const frameIndexes = [
    topFrameIndex - RANGE.before * downswingFrameCount,
    topFrameIndex + RANGE.after * downswingFrameCount,
    ...[...markers, ...Object.values(keyPositions ?? {})].map(
      time => time.frameIndex,
    ),
  ];
  return {
    sampling: sampleRange(source, frameIndexes),
    viewport: cropToGolfer(source, swing, markers),
  };
}

function planWithoutSwing(
  source: FrameSource,
  markers: TimedPoint[],
): TracePlan {
  const reach = Math.min(
    FALLBACK_RANGE_MS / calculateFrameIntervalMs(source),
    FALLBACK_MAX_FRAME_COUNT,
  );
  const frameIndexes = markers.map(marker => marker.frameIndex);
  return {
    sampling: sampleRange(source, [
      ...frameIndexes,
      frameIndexes[0] - reach,
      frameIndexes[0] + reach,
    ]),
    viewport: createFullViewport(source.size, FULL_PICTURE_PIXEL_COUNT),
  };
}

/**
 * Chooses the known swing if every marker belongs to it. Otherwise the user
 * means another swing of the video, or a stroke that was not recognised.
 */
export async function planTrace(
  source: FrameSource,
  markers: TimedPoint[],
  knownSwing: KnownSwing,
): Promise<TracePlan> {
  const hasMarkers = (swing: SwingEstimate): boolean =>
    markers.every(marker => isWithinReach(source, swing, marker));
  const known = toSwingEstimate(source, knownSwing);
  if (known && hasMarkers(known)) {
    return planSwing(source, known, markers, knownSwing.keyPositions);
  }
  const other = (await locateSwings(source)).find(hasMarkers);
  return other
    ? planSwing(source, other, markers, null)
    : planWithoutSwing(source, markers);
}
