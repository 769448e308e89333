import {findBall} from 'features/ball-trajectory/findBall';
import type {Ball} from 'features/ball-trajectory/types';
import type {Point} from 'features/geometry/types';
import type {FrameSource} from 'features/luma/frameSource';

import {findKeyPositions} from './keyPositions';
import {locateSwings} from './locateSwings';
import {measureSwing, type MeasuredSwing} from './measureSwing';
import {hasBothPhases, isSwingLike} from './plausibility';
import type {KeyPositionFrameIndexes, SwingEstimate} from './types';

export type SwingAnalysis = {
  keyPositions: KeyPositionFrameIndexes | null;
  ball: Ball | null;
  /** The centre and the rough height of the golfer, from 0 to 1. */
  golfer: {center: Point; height: number} | null;
};

const SCANNED_PROGRESS = 0.5;
const CHOSEN_PROGRESS = 0.9;

/** Prefers a swing that strikes a ball, so practice swings are passed over. */
async function chooseSwing(
  source: FrameSource,
  estimates: SwingEstimate[],
): Promise<{swing: MeasuredSwing; ball: Ball | null} | null> {
  let swingWithoutBall: MeasuredSwing | null = null;
  for (const estimate of estimates) {
    // Measuring costs the most, and now only a swing with a ball can win.
    if (swingWithoutBall && !(await findBall(source, estimate))) {
      continue;
    }
    const swing = await measureSwing(source, estimate);
    if (swing && isSwingLike(swing, source.size)) {
      const ball = await findBall(source, swing.estimate);
      if (ball) {
        return {swing, ball};
      }
      swingWithoutBall ??= hasBothPhases(swing) ? swing : null;
    }
  }
  return swingWithoutBall && {swing: swingWithoutBall, ball: null};
}

/** Finds the key positions and the struck ball of a video's clearest swing. */
export async function analyzeSwing(
  source: FrameSource,
  onProgress?: (fraction: number) => void,
): Promise<SwingAnalysis> {
  const estimates = await locateSwings(source, fraction =>
    onProgress?.(SCANNED_PROGRESS * fraction),
  );
  const chosen = await chooseSwing(source, estimates);
  if (!chosen) {
    return {keyPositions: null, ball: null, golfer: null};
  }
  onProgress?.(CHOSEN_PROGRESS);
  const {swing, ball} = chosen;
  const {golferCenterPx, golferHeightPx} = swing.estimate;
  const {width, height} = source.size;
  return {
    keyPositions: await findKeyPositions(source, swing, ball),
    ball,
    golfer: {
      center: {x: golferCenterPx.x / width, y: golferCenterPx.y / height},
      height: golferHeightPx / height,
    },
  };
}
