import type {VideoFile} from 'features/media/videoFile';
import type {FrameTable} from 'features/timeline/frameTable';

export function createConstantRateTable(
  frameCount: number,
  frameRate: number,
): FrameTable {
  return {
    timestampsMs: Array.from(
      {length: frameCount},
      (_, frameIndex) => (frameIndex * 1000) / frameRate,
    ),
    durationMs: (frameCount * 1000) / frameRate,
    keyframeIndexes: [0],
  };
}

/** A 3 s portrait video at 30 fps, unless `overrides` says otherwise. */
export function createFakeVideoFile(
  overrides: Partial<VideoFile> = {},
): VideoFile {
  return {
    path: 'videos/fake.mp4',
    size: {width: 1080, height: 1920},
    frameTable: createConstantRateTable(90, 30),
    startOffsetMs: 0,
    frameRate: 30,
    rotationDeg: 0,
    codec: 'avc',
    hasAudio: false,
    ...overrides,
  };
}
