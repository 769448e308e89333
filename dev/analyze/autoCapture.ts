import {
  createBallDetector,
  updateBallDetector,
} from 'features/ball-detection/ballDetector';
import {DEFAULT_BALL_REGION} from 'features/ball-detection/ballRegion';
import type {Point} from 'features/geometry/types';
import type {VideoFile} from 'features/media/videoFile';
import {
  findNearestFrameIndex,
  getFullRange,
} from 'features/timeline/frameTable';
import type {FrameReader} from 'services/frame-reader/FrameReader';

const MAX_SHORT_SIDE_PX = 720;

/** Feeds the frames in order to the live detector. Returns the frame index of each change to absent. */
export async function findAutoCaptureFrameIndexes(
  frameReader: FrameReader,
  video: VideoFile,
  center: Point,
): Promise<number[]> {
  const {frameTable} = video;
  const {width, height} = video.size;
  const scale = Math.min(1, MAX_SHORT_SIDE_PX / Math.min(width, height));
  const size = {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
  const detector = createBallDetector(
    {...DEFAULT_BALL_REGION, center},
    'milliseconds',
  );
  const departureFrameIndexes: number[] = [];

  await frameReader.readFrames(
    {video, size, range: getFullRange(frameTable)},
    ({frames, frameIndexes}) => {
      frames.forEach((frame, slot) => {
        const departure = updateBallDetector(detector, {
          ...frame,
          bytesPerRow: frame.width,
          orientation: 'up',
          isMirrored: false,
          timestamp: frameTable.timestampsMs[frameIndexes[slot]],
        });
        if (departure) {
          departureFrameIndexes.push(
            findNearestFrameIndex(frameTable, departure.departureTimestampMs),
          );
        }
      });
    },
  );
  return departureFrameIndexes;
}
