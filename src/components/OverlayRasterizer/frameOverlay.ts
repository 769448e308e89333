import type {ReactNode} from 'react';

import type {Size} from 'features/geometry/types';

/** What a screenshot or an export draws over a video. */
export type FrameOverlay = {
  /** Frames with equal keys look the same. Undefined if nothing is drawn. */
  getKey(frameIndex: number): string | undefined;
  /** Children for an Svg of `size`. */
  render(frameIndex: number, size: Size): ReactNode;
};
