import {Vector3} from 'three';

import {
  calculateFlightPosition,
  calculatePuttPosition,
  calculateRollInPosition,
} from './motion/ball';
import {CLUBS} from './motion/clubs';
import {interpolatePose} from './motion/pose';
import {createPutt} from './motion/putt';
import {type Skeleton, solveSkeleton} from './motion/skeleton';
import {createSwing, type Stroke} from './motion/swing';
import {addStandingPose} from './motion/teeVisit';
import type {Take} from './takes';

export type Timeline = {
  frameCount: number;
  events: Record<keyof Stroke['eventTimesS'], number>;
  /** `timeS` counts from impact. */
  getFrameIndex: (timeS: number) => number;
  getFrame: (frameIndex: number) => {
    skeleton: Skeleton;
    ballPosition: Vector3 | null;
  };
};

const FACE_ON_RANGE_M = 6;

/** From the tee to just outside the right edge of the picture. */
const RELEASE_OFFSETS = {
  'face-on': new Vector3(1.4, 0, 0),
  'down-the-line': new Vector3(0, 0, 3.8),
};

function createStroke(take: Take): Stroke {
  if (take.club === 'putter') {
    return createPutt();
  }
  const swing = createSwing(take.club, take.variation);
  return take.action === 'teeVisit' ? addStandingPose(swing) : swing;
}

function getBallPosition(take: Take, timeS: number): Vector3 | null {
  if (take.action === 'practice') {
    return null;
  }
  if (take.action === 'teeVisit' && timeS < 0) {
    return calculateRollInPosition(
      take.club,
      RELEASE_OFFSETS[take.view],
      timeS,
    );
  }
  if (take.club === 'putter') {
    return calculatePuttPosition(timeS);
  }
  const position = calculateFlightPosition(take.club, take.launch, timeS);
  const hasLeftPicture =
    take.view === 'face-on' && position.x > FACE_ON_RANGE_M;
  return hasLeftPicture ? null : position;
}

/** Impact falls exactly on a frame: the last one with the ball at rest. */
export function createTimeline(take: Take): Timeline {
  const {keyframes, eventTimesS} = createStroke(take);
  const [startS, endS] = take.rangeS;
  const getFrameIndex = (timeS: number) =>
    Math.round((timeS - startS) * take.fps);
  const impact = getFrameIndex(0);
  return {
    frameCount: getFrameIndex(endS),
    events: {
      address: getFrameIndex(eventTimesS.address),
      top: getFrameIndex(eventTimesS.top),
      impact,
      finish: getFrameIndex(eventTimesS.finish),
    },
    getFrameIndex,
    getFrame: frameIndex => {
      const timeS = (frameIndex - impact) / take.fps;
      const pose = interpolatePose(keyframes, timeS);
      return {
        skeleton: solveSkeleton(pose, CLUBS[take.club].lengthM),
        ballPosition: getBallPosition(take, timeS),
      };
    },
  };
}
