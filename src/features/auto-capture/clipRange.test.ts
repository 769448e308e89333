import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {calculateClipRange, calculateTimeScale} from './clipRange';

const tenSecondsAt50Fps = createConstantRateTable(500, 50);

it('spans 2 s before the impact to 1.5 s after it', () => {
  expect(calculateClipRange(tenSecondsAt50Fps, 5010, 1)).toEqual({
    startFrameIndex: 150,
    endFrameIndex: 325,
  });
});

it('starts at the first frame when the segment began less than 2 s earlier', () => {
  expect(calculateClipRange(tenSecondsAt50Fps, 810, 1).startFrameIndex).toBe(0);
});

it('ends at the last frame when the segment was cut short', () => {
  expect(calculateClipRange(tenSecondsAt50Fps, 9500, 1).endFrameIndex).toBe(
    499,
  );
});

it('scales real time to the time of a retimed file', () => {
  const timeScale = calculateTimeScale(100, 50);

  expect(calculateClipRange(tenSecondsAt50Fps, 3005, timeScale)).toEqual({
    startFrameIndex: 100,
    endFrameIndex: 450,
  });
});

it('does not treat a slightly lower file rate as retiming', () => {
  expect(calculateTimeScale(120, 119.88)).toBe(1);
});
