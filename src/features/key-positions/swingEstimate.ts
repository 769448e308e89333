import {scalePoint} from 'features/geometry/points';
import type {Size} from 'features/geometry/types';
import {toFrameIndex, type FrameSampling} from 'features/luma/sampling';
import {toPicturePoint, type Viewport} from 'features/luma/viewport';

import type {GolferArea} from './golferArea';
import type {SwingMatch} from './matchSwing';
import type {SwingEstimate} from './types';

/** From the sampled, scaled frames to the video's own frames and pixels. */
export function toSwingEstimate(
  {match, golfer}: {match: SwingMatch; golfer: GolferArea},
  sampling: FrameSampling,
  viewport: Viewport,
  pictureSize: Size,
): SwingEstimate {
  const scale =
    viewport.size.height / (viewport.crop.height * pictureSize.height);
  return {
    topFrameIndex: toFrameIndex(match.topTime, sampling),
    downswingFrameCount: match.downswingDuration * sampling.stride,
    golferCenterPx: scalePoint(
      toPicturePoint(golfer.center, viewport),
      pictureSize,
    ),
    golferHeightPx: golfer.height / scale,
  };
}
