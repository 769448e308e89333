import {
  getTimeBeforeFrameMs,
  getTimeInsideFrameMs,
} from 'features/media/containerTime';
import type {VideoFile} from 'features/media/videoFile';

export type PhonePlatform = 'ios' | 'android';

/**
 * The position, in whole milliseconds, at which the platform's player shows
 * `frameIndex`. AVPlayer shows the frame that contains the position, and
 * ExoPlayer the first frame at or after it.
 */
export function getSeekTargetMs(
  platform: PhonePlatform,
  video: VideoFile,
  frameIndex: number,
): number {
  const timeMs =
    platform === 'ios'
      ? getTimeInsideFrameMs(video, frameIndex)
      : getTimeBeforeFrameMs(video, frameIndex);
  return Math.max(0, Math.round(timeMs));
}
