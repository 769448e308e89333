import type {Video} from 'data/videos/videosSlice';
import type {BallReport} from 'features/auto-capture/ballReport';
import type {BallRegion} from 'features/ball-detection/types';
import type {Point} from 'features/geometry/types';
import type {AutoCapturePhase} from 'services/recording/startAutoCapture';

export type CaptureMode = 'phone' | 'camera' | 'both';

/** What one take or one shot added to My Videos. */
export type CaptureOutcome = {
  video: Video;
  /** The connected camera's view, whose time is `offsetMs` ahead of `video`'s. */
  secondView?: {video: Video; offsetMs?: number};
};
