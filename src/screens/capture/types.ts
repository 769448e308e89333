import type {Video} from 'data/videos/videosSlice';

export type CaptureMode = 'phone' | 'camera' | 'both';

/** What one take or one shot added to My Videos. */
export type CaptureOutcome = {
  video: Video;
  /** The connected camera's view, whose time is `offsetMs` ahead of `video`'s. */
  secondView?: {video: Video; offsetMs?: number};
};
