import type {FrameSource} from 'features/luma/frameSource';
import {createSampling, type FrameSampling} from 'features/luma/sampling';
import {createViewport} from 'features/luma/viewport';

import {readMotion} from './readMotion';
import {refineSwing, type RefinedSwing} from './refineSwing';
import {toSwingEstimate} from './swingEstimate';
import type {SwingEstimate} from './types';

export type MeasuredSwing = RefinedSwing & {
  estimate: SwingEstimate;
  sampling: FrameSampling;
};

/** The crop around the golfer's centre, in golfer heights. */
const CROP_HALF_WIDTH = 0.9;
const CROP_ABOVE = 0.9;
const CROP_BELOW = 0.8;
const DECODED_GOLFER_HEIGHT_PX = 48;
/** The range around the top, in downswing durations. */
const RANGE_BEFORE = 7.5;
const RANGE_AFTER = 6.5;
const MAX_SAMPLES_PER_DOWNSWING = 14;
const MIN_HEIGHT_SHARE = 0.7;

async function measureCrop(
  source: FrameSource,
  rough: SwingEstimate,
): Promise<MeasuredSwing | null> {
  const {golferCenterPx: center, golferHeightPx: height} = rough;
  const {topFrameIndex, downswingFrameCount} = rough;
  const viewport = createViewport(
    {
      left: center.x - CROP_HALF_WIDTH * height,
      right: center.x + CROP_HALF_WIDTH * height,
      top: center.y - CROP_ABOVE * height,
      bottom: center.y + CROP_BELOW * height,
    },
    source.size,
    DECODED_GOLFER_HEIGHT_PX / height,
  );
  const sampling = createSampling(
    source,
    topFrameIndex - RANGE_BEFORE * downswingFrameCount,
    topFrameIndex + RANGE_AFTER * downswingFrameCount,
    Math.ceil(downswingFrameCount / MAX_SAMPLES_PER_DOWNSWING),
  );
  const maps = await readMotion(source, sampling, viewport);
  const refined = await source.runTask(
    refineSwing,
    maps,
    downswingFrameCount / sampling.stride,
  );
  if (!refined) {
    return null;
  }
  const estimate = toSwingEstimate(refined, sampling, viewport, source.size);
  return {...refined, estimate, sampling};
}

/**
 * Decodes one swing again, cropped to the golfer and at a higher rate. The scan
 * overestimates a distant golfer, so a crop that proves too wide is tightened.
 */
export async function measureSwing(
  source: FrameSource,
  rough: SwingEstimate,
): Promise<MeasuredSwing | null> {
  const swing = await measureCrop(source, rough);
  const isTooWide =
    swing &&
    swing.estimate.golferHeightPx < MIN_HEIGHT_SHARE * rough.golferHeightPx;
  return isTooWide ? measureCrop(source, swing.estimate) : swing;
}
