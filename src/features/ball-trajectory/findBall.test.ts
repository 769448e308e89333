import type {Point} from 'features/geometry/types';
import type {KeyPositionFrameIndexes} from 'features/key-positions/types';

import {withFrameSource} from '../../../dev/node/withFrameSource';
import {getDemoVideoPaths} from '../../../dev/seed/videos/catalog';
import {readLabels} from '../../../dev/seed/videos/readLabels';
import {rebuildWorklet} from '../../../dev/testing/workletSource';
import {findBallAtPoint} from './findBall';

/** The ball rests at (0.5, 0.72) and has left on frame 211. */
const VIDEO_NAME = 'tee-face-on';
const NEAR_BALL = {x: 0.52, y: 0.71};
const EXPECTED_BALL = {
  x: expect.closeTo(0.5),
  y: expect.closeTo(0.72),
  departureFrameIndex: 211,
};
const {events} = readLabels(VIDEO_NAME);

function findAt(point: Point, keyPositions: KeyPositionFrameIndexes | null) {
  return withFrameSource(getDemoVideoPaths(VIDEO_NAME).video, ({source}) =>
    findBallAtPoint(
      {
        ...source,
        runTask: (task, ...args) =>
          source.runTask(rebuildWorklet(task), ...args),
      },
      point,
      keyPositions,
    ),
  );
}

it('finds the ball from a point beside it', async () => {
  expect(await findAt(NEAR_BALL, events)).toMatchObject(EXPECTED_BALL);
});

it('finds the ball without key positions', async () => {
  expect(await findAt(NEAR_BALL, null)).toMatchObject(EXPECTED_BALL);
});

it('finds the ball when the key positions are wrong', async () => {
  const wrongPositions = {address: 70, top: 90, impact: 98, finish: 115};

  expect(await findAt(NEAR_BALL, wrongPositions)).toMatchObject(EXPECTED_BALL);
});

it('finds no ball on empty grass in a corner', async () => {
  expect(await findAt({x: 0.02, y: 0.99}, events)).toBeNull();
});
