import type {LumaFrame} from 'features/luma/types';

import {
  getShotScene,
  listDepartureTimes,
  playScene,
  toUprightPlane,
} from '../../../dev/testing/ballScene';
import {rebuildWorklet} from '../../../dev/testing/workletSource';
import {createBallDetector, updateBallDetector} from './ballDetector';
import type {CameraLumaPlane, FrameOrientation} from './types';

const PADDING_BYTE_COUNT = 13;
const QUARTER_TURNS = {up: 0, left: 1, down: 2, right: 3};

function mapFrame(
  width: number,
  height: number,
  getLuma: (x: number, y: number) => number,
): LumaFrame {
  const pixels = new Uint8Array(width * height).map((_, index) =>
    getLuma(index % width, (index / width) | 0),
  );
  return {width, height, pixels};
}

function turnAnticlockwise({width, height, pixels}: LumaFrame): LumaFrame {
  return mapFrame(height, width, (x, y) => pixels[x * width + width - 1 - y]);
}

function mirror({width, height, pixels}: LumaFrame): LumaFrame {
  return mapFrame(width, height, (x, y) => pixels[y * width + width - 1 - x]);
}

/** The buffer that a sensor delivers for an upright picture, with padded rows. */
function toSensorPlane(
  upright: LumaFrame,
  orientation: FrameOrientation,
  isMirrored: boolean,
): Omit<CameraLumaPlane, 'timestamp'> {
  let frame = isMirrored ? mirror(upright) : upright;
  for (let turn = 0; turn < QUARTER_TURNS[orientation]; turn++) {
    frame = turnAnticlockwise(frame);
  }
  const {width, height, pixels} = frame;
  const bytesPerRow = width + PADDING_BYTE_COUNT;
  const padded = mapFrame(bytesPerRow, height, (x, y) =>
    x < width ? pixels[y * width + x] : 255,
  );
  // Android leaves the last row unpadded.
  const planePixels = padded.pixels.subarray(0, -PADDING_BYTE_COUNT);
  return {
    pixels: planePixels,
    width,
    height,
    bytesPerRow,
    orientation,
    isMirrored,
  };
}

describe.each(['up', 'left', 'down', 'right'] as const)(
  'orientation %s',
  orientation => {
    it.each([false, true])(
      'finds the shot in padded rows with isMirrored %s',
      isMirrored => {
        const playback = playScene(2500, getShotScene, {
          toPlane: (frame, timestamp) => ({
            ...toSensorPlane(frame, orientation, isMirrored),
            timestamp,
          }),
        });

        expect(listDepartureTimes(playback)).toEqual([2000]);
      },
    );
  },
);

it.each([
  ['seconds', 1e-3],
  ['nanoseconds', 1e6],
] as const)(
  'reads timestamps in %s since boot',
  (timestampUnit, unitsPerMs) => {
    const playback = playScene(2500, getShotScene, {
      timestampUnit,
      toPlane: (frame, timeMs) =>
        toUprightPlane(frame, (864_000_000 + timeMs) * unitsPerMs),
    });

    expect(listDepartureTimes(playback)).toEqual([864_002_000]);
  },
);

it('reads one channel of an RGBA picture', () => {
  const playback = playScene(2500, getShotScene, {
    toPlane: (frame, timeMs) => ({
      ...toUprightPlane(frame, timeMs),
      pixels: new Uint8Array(Uint32Array.from(frame.pixels).buffer),
      bytesPerRow: 4 * frame.width,
      bytesPerPixel: 4,
    }),
  });

  expect(listDepartureTimes(playback)).toEqual([2000]);
});

it('finds the shot after the worklets transform', () => {
  const detector = {
    create: rebuildWorklet(createBallDetector),
    update: rebuildWorklet(updateBallDetector),
  };

  expect(listDepartureTimes(playScene(2500, getShotScene, {detector}))).toEqual(
    [2000],
  );
});

it('allocates no typed array while it processes frames', () => {
  const names = [
    'Uint8Array',
    'Int16Array',
    'Int32Array',
    'Float32Array',
    'Float64Array',
  ] as const;
  let allocationCount = 0;
  const update: typeof updateBallDetector = (detector, plane) => {
    const spies = names.map(name => jest.spyOn(globalThis, name));
    const departure = updateBallDetector(detector, plane);
    spies.forEach(spy => {
      allocationCount += spy.mock.calls.length;
      spy.mockRestore();
    });
    return departure;
  };

  playScene(2500, getShotScene, {
    detector: {create: createBallDetector, update},
  });

  expect(allocationCount).toBe(0);
});
