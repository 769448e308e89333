import {
  BufferTarget,
  CanvasSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  type Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import type {Size} from 'features/geometry/types';
import {getFrameStartMs} from 'features/media/containerTime';
import {calculateBitrate, getEncodedSize} from 'features/media/outputFormat';
import {
  type FrameRange,
  getFullRange,
  getRangeDurationMs,
} from 'features/timeline/frameTable';
import {listFrameIndexes} from 'services/frame-reader/frameIndexes';
import type {EditRequest} from 'services/video-editor/VideoEditor';

import type {BlobFileStore} from '../../fakes/media/blobFileStore';
import {createContext, drawStretched} from './canvas';
import {decodeFrames, openInput} from './decodeFrames';

export type EncodeOptions = {
  range?: FrameRange;
  size?: Size;
  isMirrored?: boolean;
  getOverlay?: (frameIndex: number) => Promise<ImageBitmap | undefined>;
};

const KEYFRAME_INTERVAL_FRAMES = 30;

export function createMp4Output(): Output<Mp4OutputFormat, BufferTarget> {
  const format = new Mp4OutputFormat({fastStart: 'in-memory'});
  return new Output({format, target: new BufferTarget()});
}

/** Chromium cannot encode AAC, so the returned function copies whole packets. */
async function addAudioTrack(input: Input, output: Output) {
  const [track] = await input.getAudioTracks();
  const decoderConfig = await track?.getDecoderConfig();
  if (!decoderConfig || (await track.getCodec()) !== 'aac') {
    return undefined;
  }
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  return async (startMs: number, durationMs: number) => {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const timestamp = packet.timestamp - startMs / 1000;
      if (timestamp >= 0 && timestamp + packet.duration <= durationMs / 1000) {
        await source.add(packet.clone({timestamp}), {decoderConfig});
      }
    }
  };
}

export async function encodeVideo(
  fileStore: BlobFileStore,
  request: EditRequest,
  options: EncodeOptions,
): Promise<void> {
  const {video, outputPath} = request;
  const {range = getFullRange(video.frameTable)} = options;
  const size = getEncodedSize(options.size ?? video.size);
  const startMs = getFrameStartMs(video, range.startFrameIndex);
  const context = createContext(size);
  if (options.isMirrored) {
    context.setTransform(-1, 0, 0, 1, size.width, 0);
  }

  const input = openInput(fileStore, video);
  const output = createMp4Output();
  const source = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: calculateBitrate(size, video.frameRate),
    keyFrameInterval: KEYFRAME_INTERVAL_FRAMES / video.frameRate,
  });
  output.addVideoTrack(source);

  async function addFrame(picture: CanvasImageSource, frameIndex: number) {
    drawStretched(context, picture);
    const overlay = await options.getOverlay?.(frameIndex);
    if (overlay) {
      drawStretched(context, overlay);
    }
    const frameRange = {startFrameIndex: frameIndex, endFrameIndex: frameIndex};
    await source.add(
      (getFrameStartMs(video, frameIndex) - startMs) / 1000,
      getRangeDurationMs(video.frameTable, frameRange) / 1000,
    );
  }

  try {
    const copyAudio = await addAudioTrack(input, output);
    await output.start();
    const frameIndexes = listFrameIndexes({range});
    await decodeFrames(
      fileStore,
      {...request, frameIndexes, canvasOptions: size},
      addFrame,
    );
    await copyAudio?.(startMs, getRangeDurationMs(video.frameTable, range));
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    input.dispose();
  }
  await fileStore.writeBlob(outputPath, new Blob([output.target.buffer ?? '']));
}
