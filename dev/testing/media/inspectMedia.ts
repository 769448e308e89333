import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {Size} from 'features/geometry/types';

import {decodeFrameIndex} from '../../fixtures/frameIndexPattern';

/** What FFprobe and FFmpeg find in a file, independently of the code under test. */
export type InspectedMedia = {
  /** After rotation. */
  size: Size;
  /** From the first frame. */
  timestampsMs: number[];
  /** One RGB picture per frame. */
  pictures: Buffer[];
  /** The index that each picture of a fixture shows. */
  frameIndexes: (number | null)[];
  audioDurationMs: number | undefined;
  hasLocation: boolean;
};

type ProbedStream = Size & {
  codec_type: string;
  duration: string;
  side_data_list?: {rotation?: number}[];
};

type Probe = {
  streams: ProbedStream[];
  frames: {media_type: string; pts_time: string}[];
};

export function runTool(tool: 'ffmpeg' | 'ffprobe', args: string[]): Buffer {
  return execFileSync(tool, ['-v', 'error', ...args], {maxBuffer: Infinity});
}

export function getDisplaySize({
  width,
  height,
  side_data_list,
}: ProbedStream): Size {
  const isSideways = side_data_list?.some(
    ({rotation = 0}) => rotation % 180 !== 0,
  );
  return isSideways ? {width: height, height: width} : {width, height};
}

export function inspectFile(filePath: string): InspectedMedia {
  const entries = 'stream:format:frame=media_type,pts_time';
  const json = runTool('ffprobe', [
    '-show_entries',
    entries,
    '-of',
    'json',
    filePath,
  ]).toString();
  const {streams, frames}: Probe = JSON.parse(json);
  const audio = streams.find(stream => stream.codec_type === 'audio');
  const size = getDisplaySize(
    streams.filter(stream => stream.codec_type === 'video')[0],
  );
  const times = frames
    .filter(frame => frame.media_type === 'video')
    .map(frame => Number(frame.pts_time));

  const pixels = runTool('ffmpeg', [
    ...[
      '-i',
      filePath,
      '-map',
      '0:v:0',
      '-fps_mode',
      'passthrough',
      '-enc_time_base',
      '1/90000',
    ],
    ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
  ]);
  const frameBytes = size.width * size.height * 3;
  const pictures = Array.from(
    {length: pixels.length / frameBytes},
    (_, index) => pixels.subarray(index * frameBytes, (index + 1) * frameBytes),
  );
  return {
    size,
    pictures,
    timestampsMs: times.map(time => (time - times[0]) * 1000),
    frameIndexes: pictures.map(picture => decodeFrameIndex(picture, size)),
    audioDurationMs: audio && Number(audio.duration) * 1000,
    hasLocation: /"location|ISO6709/.test(json),
  };
}

export function withTemporaryFile<Result>(
  fileName: string,
  task: (filePath: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'throughline-'));
  try {
    return task(path.join(directory, fileName));
  } finally {
    rmSync(directory, {recursive: true});
  }
}

export function inspectBytes(bytes: Uint8Array): InspectedMedia {
  return withTemporaryFile('media', filePath => {
    writeFileSync(filePath, bytes);
    return inspectFile(filePath);
  });
}

/** The bounds of the strongly red pixels in a frame, or undefined if it has none. */
export function findRedBounds(
  {pictures, size}: InspectedMedia,
  frameIndex: number,
) {
  const picture = pictures[frameIndex];
  const xs: number[] = [];
  const ys: number[] = [];
  for (let index = 0; index < size.width * size.height; index++) {
    if (picture[index * 3] - picture[index * 3 + 1] > 100) {
      xs.push(index % size.width);
      ys.push(Math.floor(index / size.width));
    }
  }
  return xs.length > 0
    ? {
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs) + 1,
        bottom: Math.max(...ys) + 1,
      }
    : undefined;
}
