'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {measureGain} from './contrast';
import {resampleFrame} from './resample';
import {createStabilizer, trackCamera, type Stabilizer} from './stabilizer';

export type Sample = {
  shift: Point;
  /** Changed pixels since the previous sample; 0 for a repeated frame. */
  changeCount: number;
};

/** A frame that differs enough from the previous keyframe to be searched. */
export type Keyframe = {
  sampleIndex: number;
  frame: LumaFrame;
  thumbnail: Uint8Array;
  /** Changed pixels since the previous keyframe. */
  changeCount: number;
  isRequired: boolean;
};

export type KeyframeSelection = {
  gain: number;
  /** Null until the first sample. */
  stabilizer: Stabilizer | null;
  previousThumbnail: Uint8Array;
  samples: Sample[];
  keyframes: Keyframe[];
};

/** Bounds time and memory, whatever the frame rate. */
export const MAX_KEYFRAME_COUNT = 110;
export const MIN_CHANGE_COUNT = 30;
const CHANGE_THRESHOLD_LUMA = 16;
const THUMBNAIL_STEP_PX = 3;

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
    previousThumbnail: new Uint8Array(0),
    samples: [],
    keyframes: [],
  };
}

function startSelection(
  selection: KeyframeSelection,
  first: LumaFrame,
): Stabilizer {
  const columnCount = Math.ceil(first.width / THUMBNAIL_STEP_PX);
  const rowCount = Math.ceil(first.height / THUMBNAIL_STEP_PX);
  selection.gain = measureGain(first);
  selection.previousThumbnail = new Uint8Array(columnCount * rowCount);
  selection.stabilizer = createStabilizer(first, {x: 0, y: 0});
  return selection.stabilizer;
}

/** Takes the next decoded frame. The first one always becomes a keyframe. */
export function addSample(
  selection: KeyframeSelection,
  frame: LumaFrame,
  isRequired: boolean,
): void {
  const stabilizer = selection.stabilizer ?? startSelection(selection, frame);
  const {gain, samples, keyframes, previousThumbnail} = selection;
  const shift = trackCamera(stabilizer, frame);
  const thumbnail = previousThumbnail.slice();
  resampleFrame(frame, shift, THUMBNAIL_STEP_PX, thumbnail);
  const sample = {
    shift,
    changeCount: countChanges(thumbnail, previousThumbnail, gain),
  };
  const last: Keyframe | undefined = keyframes[keyframes.length - 1];
  const changeCount =
    !last || last.thumbnail === previousThumbnail
      ? sample.changeCount
      : countChanges(thumbnail, last.thumbnail, gain);

  if (!last || isRequired || changeCount > MIN_CHANGE_COUNT) {
    const sampleIndex = samples.length;
    keyframes.push({sampleIndex, frame, thumbnail, changeCount, isRequired});
  }
  if (keyframes.length > MAX_KEYFRAME_COUNT) {
    removeRedundantKeyframe(selection);
  }
  samples.push(sample);
  selection.previousThumbnail = thumbnail;
}
