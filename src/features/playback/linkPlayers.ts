import {
  findNearestFrameIndex,
  getFrameCount,
  getTimestampMs,
} from 'features/timeline/frameTable';
import {calculateFollowerRate} from './followerRate';
import {getFramePosition, pauseAtFrame} from './framePosition';
import type {Player} from './types';

/**
 * In wall-clock time. A larger drift is corrected by a seek, a smaller one by the
 * follower's rate. It must exceed the duration of a seek, which itself adds drift.
 */
const MAX_DRIFT_MS = 2000;

/** The time in `second` minus the time in `first`, at their current frames. */
export function measureOffsetMs(first: Player, second: Player): number {
  return (
    getFramePosition(second).timestampMs - getFramePosition(first).timestampMs
  );
}

/**
 * Keeps `follower` at the time of `leader` plus `offsetMs` until the returned
 * function is called. Each position is derived from the leader's, so rounding
 * does not accumulate. Outside its own range, the follower holds its end frame.
 */
export function linkPlayers(
  leader: Player,
  follower: Player,
  offsetMs: number,
): () => void {
  const table = follower.frameTable;

  function correctDrift(targetFrameIndex: number) {
    const leaderMs = leader.getPositionMs();
    const followerMs = follower.getPositionMs();
    if (leaderMs === null || followerMs === null) {
      return;
    }
    const driftMs = followerMs - leaderMs - offsetMs;
    const {rate} = leader.getState();
    if (Math.abs(driftMs) / rate > MAX_DRIFT_MS) {
      follower.seekToFrame(targetFrameIndex);
    } else {
      follower.setRate(calculateFollowerRate(rate, driftMs));
    }
  }

  function followLeader() {
    const {isPlaying, rate} = leader.getState();
    const targetMs = getFramePosition(leader).timestampMs + offsetMs;
    const targetFrameIndex = findNearestFrameIndex(table, targetMs);
    const isInRange =
      targetMs >= getTimestampMs(table, 0) &&
      targetFrameIndex < getFrameCount(table) - 1;

    if (!isPlaying || !isInRange) {
      pauseAtFrame(follower, targetFrameIndex);
    } else if (!follower.getState().isPlaying || leader.isSeeking()) {
      follower.setRate(rate);
      follower.seekToFrame(targetFrameIndex);
      follower.play();
    } else {
      correctDrift(targetFrameIndex);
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
