import {mapKeyPositions} from 'features/analysis/keyPositions';
import type {FrameSource} from 'features/luma/frameSource';

import {planTrace, type KnownSwing} from './planTrace';

const FRAME_RATE = 240;

/** A blank 60 s video at 240 fps. */
const source: FrameSource = {
  size: {width: 1080, height: 1920},
  timestampsMs: Array.from(
    {length: 60 * FRAME_RATE},
    (_, index) => (index * 1000) / FRAME_RATE,
  ),
  readFrames: async ({startFrameIndex, endFrameIndex, stride, size}) =>
    Array.from(
      {length: (endFrameIndex - startFrameIndex) / stride + 1},
      () => ({
        ...size,
        pixels: new Uint8Array(size.width * size.height),
      }),
    ),
  runTask: async (task, ...args) => task(...args),
};

const getTime = (frameIndex: number) => ({
  frameIndex,
  timestampMs: source.timestampsMs[frameIndex],
});
const createMarker = (frameIndex: number) => ({
  x: 0.5,
  y: 0.7,
  ...getTime(frameIndex),
});
const frameIndexes = {address: 7000, top: 7200, impact: 7270, finish: 7420};
const knownSwing: KnownSwing = {
  keyPositions: mapKeyPositions(name => getTime(frameIndexes[name])),
  golfer: {center: {x: 0.5, y: 0.5}, height: 0.2},
};

it('decodes only the swing of a long video', async () => {
  const {sampling} = await planTrace(source, [createMarker(7000)], knownSwing);

  expect(sampling).toEqual({
    startFrameIndex: 6920,
    endFrameIndex: 7550,
    stride: 2,
  });
});

it('starts at a marker that is placed before address', async () => {
  const {sampling} = await planTrace(source, [createMarker(6500)], knownSwing);

  expect(sampling.startFrameIndex).toBe(6500);
});

it('crops to a small golfer', async () => {
  const {viewport} = await planTrace(source, [createMarker(7000)], knownSwing);

  expect(viewport.crop.height).toBeCloseTo(0.44, 1);
});

it('ignores key positions that are far from the marker', async () => {
  const {sampling} = await planTrace(source, [createMarker(1000)], knownSwing);

  expect(sampling).toMatchObject({startFrameIndex: 550, endFrameIndex: 1450});
});
