import {getFrameMidpointMs, getTimestampMs} from 'features/timeline/frameTable';

import type {VideoFile} from './videoFile';

// Players and decoders round times differently, so they are never given a
// frame's exact start. These times are on the container's timeline.

/** A time inside the frame, for a decoder that returns the frame containing the time. */
export function getTimeInsideFrameMs(
  video: VideoFile,
  frameIndex: number,
): number {
  return video.startOffsetMs + getFrameMidpointMs(video.frameTable, frameIndex);
}

/**
 * A time between the frame's start and the previous frame's, for a decoder that
 * returns the first frame at or after the time. Negative for the first frame of
 * most files.
 */
export function getTimeBeforeFrameMs(
  video: VideoFile,
  frameIndex: number,
): number {
  return frameIndex > 0
    ? getTimeInsideFrameMs(video, frameIndex - 1)
    : video.startOffsetMs - getFrameMidpointMs(video.frameTable, 0);
}

export function getFrameStartMs(video: VideoFile, frameIndex: number): number {
  return video.startOffsetMs + getTimestampMs(video.frameTable, frameIndex);
}

export function getEndTimeMs(video: VideoFile): number {
  return video.startOffsetMs + video.frameTable.durationMs;
}
