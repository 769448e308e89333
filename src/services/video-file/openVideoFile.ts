import {
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  Logging,
  LogLevel,
  MP4,
  QTFF,
} from 'mediabunny';

import {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import {
  buildTimeline,
  type PacketTiming,
} from 'features/timeline/buildTimeline';
import type {FileStore} from 'services/file-store/FileStore';

import {findMovieBox} from './findMovieBox';
import {preloadBox, type ReadBytes} from './mp4Boxes';
import {readSampleTable} from './readSampleTable';

// mediabunny warns of codecs and edit lists that it cannot decode itself, which is not its job here.
Logging.level = LogLevel.Errors;

async function readFragmentedPackets(track: InputVideoTrack) {
  const sink = new EncodedPacketSink(track);
  const options = {metadataOnly: true};
  const timings: PacketTiming[] = [];
  let packet = await sink.getFirstPacket(options);
  while (packet) {
    timings.push({
      timestampMs: packet.timestamp * 1000,
      durationMs: packet.duration * 1000,
      isKeyframe: packet.type === 'key',
    });
    packet = await sink.getNextPacket(packet, options);
  }
  // An edit list hides the packets before 0.
  return timings.filter(timing => timing.timestampMs >= 0);
}

/**
 * Reads a video's frame table and picture facts from its index, without reading
 * its picture data. Throws a MediaError that names why a file is unusable.
 */
export async function openVideoFile(
  fileStore: Pick<FileStore, 'getSizeBytes' | 'readBytes'>,
  path: string,
): Promise<VideoFile> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  const readFile: ReadBytes = (offsetBytes, lengthBytes) =>
    fileStore.readBytes(path, offsetBytes, lengthBytes);
  const movieBox = await findMovieBox(readFile, sizeBytes);
  const readBytes = await preloadBox(readFile, movieBox);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => sizeBytes,
      read: (start, end) => readBytes(start, end - start),
    }),
  });

  try {
    // The first track, as FFmpeg's `0:v:0` selects it.
    const [track] = await input.getVideoTracks();
    const timeline =
      track &&
      buildTimeline(
        (await readSampleTable(readBytes, movieBox, track.id)) ??
          (await readFragmentedPackets(track)),
      );
    if (!timeline) {
      throw new MediaError('notVideo', `${path} has no video frames`);
    }
    return {
      path,
      ...timeline,
      size: {
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
      },
      rotationDeg: await track.getRotation(),
      codec:
        (await track.getCodec()) ?? String(await track.getInternalCodecId()),
      hasAudio: (await input.getAudioTracks()).length > 0,
    };
  } catch (error) {
    throw error instanceof MediaError
      ? error
      : new MediaError('notVideo', `parse ${path}: ${String(error)}`);
  } finally {
    input.dispose();
  }
}
