import {
  BlobSource,
  CanvasSink,
  type CanvasSinkOptions,
  Input,
  MP4,
  QTFF,
} from 'mediabunny';

import {getTimeInsideFrameMs} from 'features/media/containerTime';
import {
  MediaError,
  throwIfAborted,
  UnsupportedCodecError,
} from 'features/media/mediaError';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';

import type {BlobFileStore} from '../../fakes/media/blobFileStore';

type DecodeRequest = TaskOptions & {
  video: VideoFile;
  frameIndexes: readonly number[];
  canvasOptions: CanvasSinkOptions;
};

export function openInput(fileStore: BlobFileStore, video: VideoFile): Input {
  const source = new BlobSource(fileStore.readBlob(video.path));
  return new Input({source, formats: [MP4, QTFF]});
}

/** Decodes upright frames with WebCodecs. The canvas is valid until `onFrame` resolves. */
export async function decodeFrames(
  fileStore: BlobFileStore,
  {video, frameIndexes, canvasOptions, signal, onProgress}: DecodeRequest,
  onFrame: (
    canvas: HTMLCanvasElement | OffscreenCanvas,
    frameIndex: number,
  ) => void | Promise<void>,
): Promise<void> {
  const input = openInput(fileStore, video);
  try {
    const [track] = await input.getVideoTracks();
    if (!(await track.canDecode())) {
      throw new UnsupportedCodecError(video.codec);
    }
    const sink = new CanvasSink(track, {
      ...canvasOptions,
      fit: 'fill',
      poolSize: 1,
    });
    const timestamps = frameIndexes.map(
      frameIndex => getTimeInsideFrameMs(video, frameIndex) / 1000,
    );
    let decodedCount = 0;
    for await (const frame of sink.canvasesAtTimestamps(timestamps)) {
      throwIfAborted(signal);
      const frameIndex = frameIndexes[decodedCount++];
      if (!frame) {
        throw new MediaError(
          'unsupportedCodec',
          `WebCodecs returned no picture for frameIndex ${frameIndex}`,
        );
      }
      await onFrame(frame.canvas, frameIndex);
      onProgress?.(decodedCount / frameIndexes.length);
    }
  } finally {
    input.dispose();
  }
}
