'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {measureGain} from './contrast';
import {shiftFrame} from './shiftFrame';
import {createStabilizer, trackCamera, type Stabilizer} from './stabilizer';

export type Sample = {
  shift: Point;
  /** Changed pixels since the previous sample; 0 for a repeated frame. */
  changeCount: number;
};

/** A frame that differs enough from the previous keyframe to be searched. */
export type Keyframe = {
  sampleIndex: number;
  /** Stabilised. */
  frame: LumaFrame;
  thumbnail: Uint8Array;
  /** Changed pixels since the previous keyframe. */
  changeCount: number;
  isRequired: boolean;
};

type Picture = Pick<Keyframe, 'frame' | 'thumbnail'>;

export type KeyframeSelection = {
  gain: number;
  /** Both are null until the first sample. */
  stabilizer: Stabilizer | null;
  previous: Picture | null;
  samples: Sample[];
  keyframes: Keyframe[];
};

/** Bounds time and memory, whatever the frame rate. */
export const MAX_KEYFRAME_COUNT = 90;
export const MIN_CHANGE_COUNT = 15;
const CHANGE_THRESHOLD_LUMA = 16;
const THUMBNAIL_STEP_PX = 4;

function createThumbnail({width, height, pixels}: LumaFrame): Uint8Array {
  const step = THUMBNAIL_STEP_PX;
  const thumbnail = new Uint8Array(
    Math.ceil(width / step) * Math.ceil(height / step),
  );
  let slot = 0;
  for (let y = 0; y < height; y += step) {
    for (
      let index = y * width, end = index + width;
      index < end;
      index += step
    ) {
      thumbnail[slot++] = pixels[index];
    }
  }
  return thumbnail;
}

function countChanges(a: Uint8Array, b: Uint8Array, gain: number): number {
  const squaredThreshold = (CHANGE_THRESHOLD_LUMA / gain) ** 2;
  let changeCount = 0;
  for (let index = 0, length = a.length; index < length; index++) {
    const difference = a[index] - b[index];
    if (difference * difference > squaredThreshold) {
      changeCount++;
    }
  }
  return changeCount;
}

/** Removes the keyframe whose neighbours have the least change between them. */
function removeRedundantKeyframe({keyframes, gain}: KeyframeSelection): void {
  let leastChangeCount = Infinity;
  let removedIndex = 0;
  for (let index = 1; index < keyframes.length - 1; index++) {
    const changeCount =
      keyframes[index].changeCount + keyframes[index + 1].changeCount;
    if (changeCount < leastChangeCount && !keyframes[index].isRequired) {
      leastChangeCount = changeCount;
      removedIndex = index;
    }
  }
  if (removedIndex > 0) {
    keyframes.splice(removedIndex, 1);
    keyframes[removedIndex].changeCount = countChanges(
      keyframes[removedIndex].thumbnail,
      keyframes[removedIndex - 1].thumbnail,
      gain,
    );
  }
}

export function createKeyframeSelection(): KeyframeSelection {
  return {
    gain: 1,
    stabilizer: null,
    previous: null,
    samples: [],
    keyframes: [],
  };
}

/** Takes the next decoded frame. The first one always becomes a keyframe. */
export function addSample(
  selection: KeyframeSelection,
  decoded: LumaFrame,
  isRequired: boolean,
): void {
  if (!selection.stabilizer) {
    selection.stabilizer = createStabilizer(decoded, {x: 0, y: 0});
    selection.gain = measureGain(decoded);
  }
  const {gain, samples, keyframes, previous} = selection;
  const shift = trackCamera(selection.stabilizer, decoded);
  const frame = shiftFrame(decoded, shift, previous?.frame ?? decoded);
  const thumbnail = createThumbnail(frame);
  const sampleChangeCount = previous
    ? countChanges(thumbnail, previous.thumbnail, gain)
    : 0;
  const last: Keyframe | undefined = keyframes[keyframes.length - 1];
  const changeCount =
    !last || last.frame === previous?.frame
      ? sampleChangeCount
      : countChanges(thumbnail, last.thumbnail, gain);

  if (!last || isRequired || changeCount > MIN_CHANGE_COUNT) {
    const sampleIndex = samples.length;
    keyframes.push({sampleIndex, frame, thumbnail, changeCount, isRequired});
  }
  if (keyframes.length > MAX_KEYFRAME_COUNT) {
    removeRedundantKeyframe(selection);
  }
  samples.push({shift, changeCount: sampleChangeCount});
  selection.previous = {frame, thumbnail};
}
