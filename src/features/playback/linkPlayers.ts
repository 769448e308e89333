import {
  findNearestFrameIndex,
  getFrameCount,
  getTimestampMs,
} from 'features/timeline/frameTable';
import {calculateFollowerRate} from './followerRate';
import {getFramePosition, pauseAtFrame} from './framePosition';
import {PLAYBACK_RATES, type Player} from './types';

/**
 * In wall-clock time. A larger drift is corrected by a seek, a smaller one by the
 * follower's rate. It must exceed the duration of a seek, which itself adds drift.
 */
const MAX_DRIFT_MS = 2000;

/** Decoders reject much lower rates, so below this one the follower advances by seeks. */
const MIN_FOLLOWER_RATE = PLAYBACK_RATES[0];

/**
 * Keeps `follower` at `leader time * timeRatio + offsetMs` until the returned
 * function is called. Each position is derived from the leader's, so rounding
 * does not accumulate. Outside its own range, the follower holds its end frame.
 */
export function linkPlayers(
  leader: Player,
  follower: Player,
  offsetMs: number,
  timeRatio = 1,
): () => void {
  const table = follower.frameTable;
  const toFollowerMs = (leaderMs: number) => leaderMs * timeRatio + offsetMs;

  function correctDrift(targetFrameIndex: number, rate: number) {
    const leaderMs = leader.getPositionMs();
    const followerMs = follower.getPositionMs();
    if (leaderMs === null || followerMs === null) {
      return;
    }
    const driftMs = followerMs - toFollowerMs(leaderMs);
    if (Math.abs(driftMs) / rate > MAX_DRIFT_MS) {
      follower.seekToFrame(targetFrameIndex);
    } else {
      follower.setRate(calculateFollowerRate(rate, driftMs));
    }
  }

  function followLeader() {
    const {isPlaying, rate: leaderRate} = leader.getState();
    const rate = leaderRate * timeRatio;
    const targetMs = toFollowerMs(getFramePosition(leader).timestampMs);
    const targetFrameIndex = findNearestFrameIndex(table, targetMs);
    const isInRange =
      targetMs >= getTimestampMs(table, 0) &&
      targetFrameIndex < getFrameCount(table) - 1;

    if (!isPlaying || !isInRange || rate < MIN_FOLLOWER_RATE) {
      pauseAtFrame(follower, targetFrameIndex);
    } else if (!follower.getState().isPlaying || leader.isSeeking()) {
      follower.setRate(rate);
      follower.seekToFrame(targetFrameIndex);
      follower.play();
    } else {
      correctDrift(targetFrameIndex, rate);
    }
  }

  follower.setLooping(false);
  followLeader();
  const unsubscribe = leader.subscribe(followLeader);

  return () => {
    unsubscribe();
    follower.pause();
    follower.setRate(leader.getState().rate);
    follower.setLooping(leader.getState().isLooping);
  };
}
