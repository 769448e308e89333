import fc from 'fast-check';

import {getRangeDurationMs} from 'features/timeline/frameTable';

import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {type ClipEdge, getInitialClipRange, moveClipEdge} from './clipRange';

const table = createConstantRateTable(1950, 30);

it('starts a clip for review with exactly the first 60 s', () => {
  expect(getInitialClipRange(table, 60_000)).toEqual({
    startFrameIndex: 0,
    endFrameIndex: 1799,
  });
});

it('pushes the end along when the start passes it', () => {
  const range = {startFrameIndex: 10, endFrameIndex: 20};

  expect(moveClipEdge(table, range, 'startFrameIndex', 25)).toEqual({
    startFrameIndex: 25,
    endFrameIndex: 25,
  });
});

it('keeps the range ordered, inside the video and within the limit after any moves', () => {
  const move = fc.tuple(
    fc.constantFrom<ClipEdge>('startFrameIndex', 'endFrameIndex'),
    fc.integer({min: -50, max: 2000}),
  );
  fc.assert(
    fc.property(fc.array(move), moves => {
      const range = moves.reduce(
        (current, [edge, frameIndex]) =>
          moveClipEdge(table, current, edge, frameIndex, 10_000),
        getInitialClipRange(table, 10_000),
      );
      expect(range.startFrameIndex).toBeGreaterThanOrEqual(0);
      expect(range.endFrameIndex).toBeGreaterThanOrEqual(range.startFrameIndex);
      expect(range.endFrameIndex).toBeLessThan(1950);
      expect(getRangeDurationMs(table, range)).toBeLessThan(10_000.01);
    }),
    {seed: 1},
  );
});
