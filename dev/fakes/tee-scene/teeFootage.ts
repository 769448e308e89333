import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {
  BufferSource,
  BufferTarget,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import {createMjpegSplitter} from 'features/connected-camera/mjpegSplitter';
import type {Size} from 'features/geometry/types';

import {getDemoVideoPaths} from '../../seed/videos/catalog';
import type {TeeView} from './teeTimeline';

export type Footage = {
  size: Size;
  jpegs: Uint8Array[];
  /** An MP4 file that shows the given frames at a constant rate. */
  encodeVideo(frameIndexes: number[], fps: number): Promise<Uint8Array>;
};

async function transcodeVideo(path: string, options: string): Promise<Buffer> {
  const {stdout} = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-i', path, '-an', ...options.split(' '), 'pipe:1'],
    {encoding: 'buffer', maxBuffer: Infinity},
  );
  return stdout;
}

/**
 * Re-encodes the footage with keyframes only. A recording of any frames in any
 * order is then a copy of packets, which is instant even on a loaded machine.
 */
async function loadFootage(path: string): Promise<Footage> {
  const [mjpeg, keyframeVideo] = await Promise.all([
    transcodeVideo(path, '-q:v 5 -f mjpeg'),
    transcodeVideo(
      path,
      '-c:v libx264 -preset superfast -crf 27 -g 1 -movflags empty_moov -f mp4',
    ),
  ]);
  const source = new BufferSource(keyframeVideo);
  const track = await new Input({
    source,
    formats: [MP4],
  }).getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) {
    throw new Error(`No video track in path=${path}`);
  }
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
  }

  return {
    size: {width: track.displayWidth, height: track.displayHeight},
    jpegs: createMjpegSplitter().push(mjpeg),
    async encodeVideo(frameIndexes, fps) {
      const target = new BufferTarget();
      const output = new Output({format: new Mp4OutputFormat(), target});
      const packetSource = new EncodedVideoPacketSource('avc');
      output.addVideoTrack(packetSource);
      await output.start();
      for (const [index, frameIndex] of frameIndexes.entries()) {
        const timing = {timestamp: index / fps, duration: 1 / fps};
        await packetSource.add(packets[frameIndex].clone(timing), {
          decoderConfig,
        });
      }
      await output.finalize();
      return new Uint8Array(target.buffer ?? []);
    },
  };
}

const footageByView = new Map<TeeView, Promise<Footage>>();

/** Needs `ffmpeg` on PATH. Each view is loaded once, on first use. */
export function loadTeeFootage(view: TeeView): Promise<Footage> {
  const footage =
    footageByView.get(view) ??
    loadFootage(getDemoVideoPaths(`tee-${view}`).video);
  footageByView.set(view, footage);
  return footage;
}
