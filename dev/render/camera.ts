import type {Point, Size} from 'features/geometry/types';
import {MathUtils, PerspectiveCamera, Vector3} from 'three';

import {CLUBS} from './motion/clubs';
import type {Take} from './takes';

export type Framing = Size & {
  /** Height of the picture at the golfer's distance. */
  fieldHeightM: number;
  /** Height above the ground of the picture's centre, at the golfer. */
  centreHeightM: number;
  /** If set, the picture is shifted to show the resting ball at this point. */
  ballPoint?: Point;
};

/** The centre of the app's default ball region. */
const ballPoint = {x: 0.5, y: 0.72};

export const FRAMINGS = {
  portrait: {width: 720, height: 960, fieldHeightM: 4.4, centreHeightM: 1.15},
  landscape: {width: 1280, height: 720, fieldHeightM: 3.3, centreHeightM: 1.15},
  teePortrait: {
    width: 540,
    height: 960,
    fieldHeightM: 4.9,
    centreHeightM: 1,
    ballPoint,
  },
  teeLandscape: {
    width: 960,
    height: 540,
    fieldHeightM: 3.3,
    centreHeightM: 1,
    ballPoint,
  },
  thumbnail: {width: 900, height: 600, fieldHeightM: 2.75, centreHeightM: 1.03},
} satisfies Record<string, Framing>;

export type FramingName = keyof typeof FRAMINGS;

const DISTANCE_M = 5.4;
const CAMERA_HEIGHT_M = 1.25;

/** Returns picture coordinates: 0 to 1 from the top left corner. */
export function projectToPicture(
  position: Vector3,
  camera: PerspectiveCamera,
): Point {
  const {x, y} = position.clone().project(camera);
  return {x: (x + 1) / 2, y: (1 - y) / 2};
}

export function createCamera(take: Take, framing: Framing): PerspectiveCamera {
  const fovDeg = MathUtils.radToDeg(
    2 * Math.atan(framing.fieldHeightM / 2 / DISTANCE_M),
  );
  const aspect = framing.width / framing.height;
  const camera = new PerspectiveCamera(fovDeg, aspect, 0.5, 600);
  const target = new Vector3(0, framing.centreHeightM, 0.3);
  if (take.view === 'face-on') {
    // A putt is framed with its hole.
    target.x = take.club === 'putter' ? 0.65 : 0;
    camera.position.set(target.x, CAMERA_HEIGHT_M, target.z + DISTANCE_M);
  } else {
    camera.position.set(-DISTANCE_M, CAMERA_HEIGHT_M, target.z);
  }
  camera.lookAt(target);
  camera.updateMatrixWorld();
  if (framing.ballPoint) {
    const {width, height} = framing;
    const ball = projectToPicture(
      new Vector3(...CLUBS[take.club].ballPosition),
      camera,
    );
    const offsetX = (ball.x - framing.ballPoint.x) * width;
    const offsetY = (ball.y - framing.ballPoint.y) * height;
    camera.setViewOffset(width, height, offsetX, offsetY, width, height);
  }
  return camera;
}
