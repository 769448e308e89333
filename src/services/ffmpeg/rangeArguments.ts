import {
  getTimeBeforeFrameMs,
  getTimeInsideFrameMs,
} from 'features/media/containerTime';
import type {VideoFile} from 'features/media/videoFile';
import {
  findPrecedingKeyframeIndex,
  type FrameRange,
} from 'features/timeline/frameTable';

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/**
 * Opens the video at a keyframe before `range`, with the container's own
 * timestamps. `buildTrimFilter` then selects the frames.
 */
export function buildRangeInput(
  video: VideoFile,
  absolutePath: string,
  range: FrameRange,
): string[] {
  const keyframeIndex = findPrecedingKeyframeIndex(
    video.frameTable,
    range.startFrameIndex,
  );
  // A seek to a time just before a keyframe can land on that keyframe and skip
  // frames, so the target is always the keyframe that the range depends on.
  const seekArguments = keyframeIndex
    ? [
        ...['-seek_timestamp', '1', '-noaccurate_seek'],
        ...['-ss', formatSeconds(getTimeBeforeFrameMs(video, keyframeIndex))],
      ]
    : [];
  return [
    '-copyts',
    // By default FFmpeg moves the first frame of an edit to 0, off the frame table's timeline.
    ...['-advanced_editlist', '0'],
    ...seekArguments,
    ...['-i', absolutePath],
  ];
}

export function buildTrimFilter(video: VideoFile, range: FrameRange): string {
  const startMs = getTimeBeforeFrameMs(video, range.startFrameIndex);
  const endMs = getTimeInsideFrameMs(video, range.endFrameIndex);
  return `trim=start=${formatSeconds(startMs)}:end=${formatSeconds(endMs)}`;
}
