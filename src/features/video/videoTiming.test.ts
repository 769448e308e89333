import type {KeyPositions} from 'features/analysis/videoAnalysis';
import {getVideoTiming} from './videoTiming';

const imported = {isRetimed: false, captureFps: null};

function createKeyPositions(downswingMs: number): KeyPositions {
  return {
    address: {frameIndex: 0, timestampMs: 0},
    top: {frameIndex: 1, timestampMs: 1000},
    impact: {frameIndex: 2, timestampMs: 1000 + downswingMs},
    finish: {frameIndex: 3, timestampMs: 9000},
  };
}

it('takes the time scale of a retimed video from captureFps', () => {
  expect(
    getVideoTiming({isRetimed: true, captureFps: 240}, 30, null),
  ).toMatchObject({isRetimed: true, timeScale: 8});
});

it('keeps a 240 fps capture that was compressed to 60 fps in real time', () => {
  expect(
    getVideoTiming({isRetimed: false, captureFps: 240}, 60, null).timeScale,
  ).toBe(1);
});

it('prefers captureFps to a long downswing', () => {
  const fields = {isRetimed: false, captureFps: 30};

  expect(getVideoTiming(fields, 30, createKeyPositions(2000)).isRetimed).toBe(
    false,
  );
});

it.each([220, 630])('treats a downswing of %d ms as real time', downswingMs => {
  expect(getVideoTiming(imported, 30, createKeyPositions(downswingMs))).toEqual(
    {isRetimed: false, timeScale: 1, downswingMs},
  );
});

it.each([700, 2400])('treats a downswing of %d ms as retimed', downswingMs => {
  expect(getVideoTiming(imported, 30, createKeyPositions(downswingMs))).toEqual(
    {isRetimed: true, timeScale: null, downswingMs},
  );
});

it('treats an import without key positions as real time', () => {
  expect(getVideoTiming(imported, 30, null).isRetimed).toBe(false);
});
