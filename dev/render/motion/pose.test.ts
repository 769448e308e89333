import {ADDRESS_POSE, interpolatePose} from './pose';

const keyframes = [0, -90, -90, 20].map((chestTurn, timeS) => ({
  timeS,
  pose: {...ADDRESS_POSE, chestTurn},
}));

it('holds the first pose before the first keyframe', () => {
  expect(interpolatePose(keyframes, -1).chestTurn).toBe(0);
});

it('holds the last pose after the last keyframe', () => {
  expect(interpolatePose(keyframes, 9).chestTurn).toBe(20);
});

it('reaches the mean halfway between two stationary keyframes', () => {
  expect(interpolatePose(keyframes, 0.5).chestTurn).toBe(-45);
});

it('does not overshoot between equal keyframes', () => {
  expect(interpolatePose(keyframes, 1.25).chestTurn).toBe(-90);
});
