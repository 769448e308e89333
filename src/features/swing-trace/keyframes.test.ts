import type {LumaFrame} from 'features/luma/types';

import {
  addSample,
  createKeyframeSelection,
  MAX_KEYFRAME_COUNT,
} from './keyframes';

const SIDE = 48;

function selectKeyframes(lumas: number[], requiredIndex = -1): number[] {
  const selection = createKeyframeSelection();
  lumas.forEach((luma, index) => {
    const frame: LumaFrame = {
      width: SIDE,
      height: SIDE,
      pixels: new Uint8Array(SIDE * SIDE).fill(luma),
    };
    addSample(selection, frame, index === requiredIndex);
  });
  return selection.keyframes.map(keyframe => keyframe.sampleIndex);
}

const alternatingLumas = Array.from(
  {length: 1000},
  (_, index) => (index % 2) * 200,
);

it('skips repeated frames', () => {
  expect(selectKeyframes([0, 0, 100, 100, 200])).toEqual([0, 2, 4]);
});

it('holds a bounded number of frames', () => {
  expect(selectKeyframes(alternatingLumas)).toHaveLength(MAX_KEYFRAME_COUNT);
});

it('never drops the frame of a marker', () => {
  expect(selectKeyframes(alternatingLumas, 501)).toContain(501);
});
