import {createFrameSource} from 'features/analysis/createFrameSource';
import {detectSwing} from 'features/analysis/detectSwing';
import {getFrameTime, toFrameIndexes} from 'features/analysis/keyPositions';
import type {Point, Size} from 'features/geometry/types';
import type {KeyPositionFrameIndexes} from 'features/key-positions/types';
import type {VideoFile} from 'features/media/videoFile';
import {traceSwing} from 'features/swing-trace/traceSwing';
import {getFrameCount} from 'features/timeline/frameTable';
import type {FrameReader} from 'services/frame-reader/FrameReader';

import {createInlineWorkerRuntime} from '../fakes/createInlineWorkerRuntime';
import {findAutoCaptureFrameIndexes} from './autoCapture';
import type {AnalyzeOptions} from './options';

export type AnalyzeResult = Size & {
  frameCount: number;
  keyPositionFrameIndexes: KeyPositionFrameIndexes | null;
  ball: (Point & {departureFrameIndex: number}) | null;
  trace: (Point & {frameIndex: number; confidence: number})[];
  autoCaptureFrameIndexes?: number[];
};

/** Runs the app's analysis, and reports it in the format of the `analyze` command. */
export async function analyzeVideo(
  frameReader: FrameReader,
  video: VideoFile,
  {marker, ballRegionCenter}: AnalyzeOptions,
): Promise<AnalyzeResult> {
  const frameCount = getFrameCount(video.frameTable);
  if (marker && marker.frameIndex >= frameCount) {
    throw new RangeError(
      `marker frameIndex ${marker.frameIndex} is not below frameCount ${frameCount}`,
    );
  }
  const workerRuntime = createInlineWorkerRuntime();
  const source = createFrameSource({frameReader, workerRuntime}, video);
  const analysis = await detectSwing(source);
  const {keyPositions, ball} = analysis;
  const points = marker
    ? await traceSwing(source, workerRuntime, {
        target: marker.target,
        markers: [
          {
            x: marker.x,
            y: marker.y,
            ...getFrameTime(video.frameTable, marker.frameIndex),
          },
        ],
        knownSwing: analysis,
      })
    : [];
  return {
    ...video.size,
    frameCount,
    keyPositionFrameIndexes: keyPositions && toFrameIndexes(keyPositions),
    ball: ball && {
      x: ball.x,
      y: ball.y,
      departureFrameIndex: ball.departure.frameIndex,
    },
    trace: points.map(({frameIndex, x, y, confidence}) => ({
      frameIndex,
      x,
      y,
      confidence,
    })),
    autoCaptureFrameIndexes:
      ballRegionCenter &&
      (await findAutoCaptureFrameIndexes(frameReader, video, ballRegionCenter)),
  };
}
