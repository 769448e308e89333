import type {VideoTiming} from 'features/video/videoTiming';
import {resolveTimeScale} from './timeScales';

function createTiming(
  timeScale: number | null,
  downswingMs: number | null,
): VideoTiming {
  return {isRetimed: timeScale !== 1, timeScale, downswingMs};
}

it('does not match two real-time videos with different downswings', () => {
  expect(resolveTimeScale(createTiming(1, 450), createTiming(1, 220))).toBe(1);
});

it('keeps a known time scale', () => {
  expect(resolveTimeScale(createTiming(8, 2400), createTiming(1, 200))).toBe(8);
});

it('matches an unknown time scale to the other downswing', () => {
  expect(resolveTimeScale(createTiming(null, 1500), createTiming(1, 300))).toBe(
    5,
  );
});

it('matches an unknown time scale to the real duration of a retimed downswing', () => {
  expect(
    resolveTimeScale(createTiming(null, 1500), createTiming(8, 2400)),
  ).toBe(5);
});

it('gives equal downswings to two videos with unknown time scales', () => {
  const first = createTiming(null, 800);
  const second = createTiming(null, 2000);

  expect(800 / resolveTimeScale(first, second)).toBeCloseTo(
    2000 / resolveTimeScale(second, first),
  );
});

it('assumes a typical downswing if the other video has no key positions', () => {
  expect(
    resolveTimeScale(createTiming(null, 1120), createTiming(1, null)),
  ).toBe(4);
});

it('leaves a video unscaled if it has neither a time scale nor key positions', () => {
  expect(resolveTimeScale(createTiming(null, null), createTiming(1, 300))).toBe(
    1,
  );
});
