import {buildTimeline} from './buildTimeline';

const toPackets = (timestampsMs: number[], durationMs = 0) =>
  timestampsMs.map((timestampMs, index) => ({
    timestampMs,
    durationMs,
    isKeyframe: index === 0,
  }));

it('sorts packets into presentation order, from 0', () => {
  const timeline = buildTimeline(toPackets([16, 76, 36, 56], 20));

  expect(timeline).toEqual({
    frameTable: {
      timestampsMs: [0, 20, 40, 60],
      durationMs: 80,
      keyframeIndexes: [0],
    },
    startOffsetMs: 16,
    frameRate: 50,
  });
});

it('reads 60 fps from timestamps that are rounded to milliseconds', () => {
  expect(
    buildTimeline(toPackets([0, 17, 33, 50, 67, 83, 100]))?.frameRate,
  ).toBeCloseTo(60);
});

it('ignores dropped frames in the frame rate', () => {
  expect(buildTimeline(toPackets([0, 20, 40, 200, 220]))?.frameRate).toBe(50);
});

it('gives a last frame with no duration the typical interval', () => {
  expect(buildTimeline(toPackets([0, 20, 40]))?.frameTable.durationMs).toBe(60);
});
