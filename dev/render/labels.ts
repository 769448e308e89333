import type {Point} from 'features/geometry/types';
import {Vector3} from 'three';

import {createCamera, FRAMINGS, projectToPicture} from './camera';
import {BALL_RADIUS_M, CLUBS} from './motion/clubs';
import {toWorld} from './motion/skeleton';
import {TEE_TIMES_S} from './motion/teeVisit';
import type {Take} from './takes';
import {createTimeline, type Timeline} from './timeline';

type FramePoint = Point & {frameIndex: number};

/** Ground truth of one video. Coordinates are 0 to 1 in the picture. */
export type Labels = {
  file: string;
  labelSource: 'rendered';
  view: Take['view'];
  width: number;
  height: number;
  fps: number;
  frameCount: number;
  isSlowMotion: boolean;
  /** From the cap to the shoes at address, as a fraction of `height`. */
  golferHeight: number;
  events: Timeline['events'];
  teeEvents?: Record<'ballReleased' | 'ballAtRest' | 'golferAddresses', number>;
  /** `radius` is a fraction of `width`. */
  ball: (Point & {radius: number; departureFrameIndex: number}) | null;
  clubHead: FramePoint[];
  hands: FramePoint[];
  ballFlight: FramePoint[];
};

function roundCoordinate(value: number): number {
  return Number(value.toFixed(4));
}

function isInPicture({x, y}: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function createLabels(take: Take): Labels {
  const framing = FRAMINGS[take.framing];
  const camera = createCamera(take, framing);
  const {frameCount, events, getFrame, getFrameIndex} = createTimeline(take);

  const projectPoint = (position: Vector3): Point => {
    const {x, y} = projectToPicture(position, camera);
    return {x: roundCoordinate(x), y: roundCoordinate(y)};
  };
  const projectTrack = (
    firstFrameIndex: number,
    lastFrameIndex: number,
    getPosition: (frame: ReturnType<typeof getFrame>) => Vector3 | null,
  ): FramePoint[] => {
    const track = [];
    for (let index = firstFrameIndex; index <= lastFrameIndex; index++) {
      const position = getPosition(getFrame(index));
      if (position && position.y > 0) {
        track.push({frameIndex: index, ...projectPoint(position)});
      }
    }
    return track.filter(isInPicture);
  };

  const {head, trailFoot} = getFrame(events.address).skeleton;
  const capTop = projectPoint(toWorld(head, 0, 0.115, 0));
  const ballPosition = new Vector3(...CLUBS[take.club].ballPosition);
  const ballEdge = new Vector3(BALL_RADIUS_M, 0, 0)
    .applyQuaternion(camera.quaternion)
    .add(ballPosition);
  const ball = {
    ...projectPoint(ballPosition),
    radius: roundCoordinate(
      projectPoint(ballEdge).x - projectPoint(ballPosition).x,
    ),
    departureFrameIndex: events.impact + 1,
  };
  const teeEvents = {
    ballReleased: getFrameIndex(TEE_TIMES_S.ballReleased),
    ballAtRest: getFrameIndex(TEE_TIMES_S.ballAtRest),
    golferAddresses: getFrameIndex(TEE_TIMES_S.golferAddresses),
  };

  return {
    file: `${take.name}.mp4`,
    labelSource: 'rendered',
    view: take.view,
    width: framing.width,
    height: framing.height,
    fps: take.fps,
    frameCount,
    isSlowMotion: false,
    golferHeight: roundCoordinate(
      projectPoint(trailFoot.position).y - capTop.y,
    ),
    events,
    teeEvents: take.action === 'teeVisit' ? teeEvents : undefined,
    ball: take.action === 'practice' ? null : ball,
    clubHead: projectTrack(
      events.address,
      events.finish,
      frame => frame.skeleton.clubHead,
    ),
    hands: projectTrack(
      events.address,
      events.finish,
      frame => frame.skeleton.club.position,
    ),
    ballFlight: projectTrack(
      events.impact + 1,
      frameCount - 1,
      frame => frame.ballPosition,
    ),
  };
}
