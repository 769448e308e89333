import type {Ball} from 'features/ball-trajectory/types';
import type {FrameSource} from 'features/luma/frameSource';
import {toFrameIndex, toSampleTime} from 'features/luma/sampling';
import {createViewport} from 'features/luma/viewport';

import {
  findAddressTime,
  findFinishTime,
  findTakeawayTime,
  findTopTime,
} from './eventTimes';
import type {MeasuredSwing} from './measureSwing';
import {readMotion} from './readMotion';
import {sumMotion} from './signals';
import type {KeyPositionFrameIndexes} from './types';

/** The area in which the club head starts back, in golfer heights. */
const CLUB_AREA_HALF_WIDTH = 0.2;
const CLUB_AREA_ABOVE_BALL = 0.28;
const CLUB_AREA_BELOW_BALL = 0.12;
const CLUB_GOLFER_HEIGHT_PX = 110;

async function readClubEnergySums(
  source: FrameSource,
  swing: MeasuredSwing,
  ball: Ball,
): Promise<Float64Array> {
  const {golferHeightPx: height, topFrameIndex} = swing.estimate;
  const x = ball.x * source.size.width;
  const y = ball.y * source.size.height;
  const viewport = createViewport(
    {
      left: x - CLUB_AREA_HALF_WIDTH * height,
      right: x + CLUB_AREA_HALF_WIDTH * height,
      top: y - CLUB_AREA_ABOVE_BALL * height,
      bottom: y + CLUB_AREA_BELOW_BALL * height,
    },
    source.size,
    CLUB_GOLFER_HEIGHT_PX / height,
  );
  const sampling = {
    ...swing.sampling,
    endFrameIndex: Math.round(topFrameIndex),
  };
  const maps = await readMotion(source, sampling, viewport);
  return (await source.runTask(sumMotion, maps)).energySums;
}

/** With a ball, impact is its last frame at rest and address is the takeaway. */
export async function findKeyPositions(
  source: FrameSource,
  swing: MeasuredSwing,
  ball: Ball | null,
): Promise<KeyPositionFrameIndexes> {
  const {match, sampling, signals} = swing;
  const impactTime = ball
    ? toSampleTime(ball.departureFrameIndex - 0.5, sampling)
    : match.topTime + match.downswingDuration;
  const topTime = findTopTime(swing, impactTime);
  const duration = (impactTime - topTime + match.downswingDuration) / 2;
  const bodyAddressTime = findAddressTime(swing, topTime, duration);
  const addressTime = ball
    ? findTakeawayTime(
        await readClubEnergySums(source, swing, ball),
        bodyAddressTime,
        duration,
      )
    : bodyAddressTime;
  const roundToFrame = (time: number): number =>
    Math.round(
      toFrameIndex(Math.max(0, Math.min(time, signals.pairCount)), sampling),
    );
  return {
    address: roundToFrame(addressTime),
    top: roundToFrame(topTime),
    impact: ball ? ball.departureFrameIndex - 1 : roundToFrame(impactTime),
    finish: roundToFrame(findFinishTime(swing, impactTime, duration)),
  };
}
