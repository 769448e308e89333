import {applyFrameDrawing} from 'features/drawing/frameDrawings';
import type {FrameDrawing} from 'features/drawing/types';
import {calculateFollowerRate} from 'features/playback/followerRate';
import {pauseAtFrame} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import {
  findFrameIndexAt,
  getFrameCount,
  getFrameMidpointMs,
  type FrameTable,
} from 'features/timeline/frameTable';
import type {Walkthrough} from './walkthrough';

/** In wall-clock time. A larger drift is corrected by a seek, a smaller one by the rate. */
const MAX_DRIFT_MS = 500;

/** Returns the number of events at or before `timeMs`. */
export function countEventsUntil(
  events: readonly {timeMs: number}[],
  timeMs: number,
): number {
  let lowIndex = 0;
  let highIndex = events.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (events[middleIndex].timeMs <= timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the drawings after the first `eventCount` drawing events. */
export function replayDrawings(
  walkthrough: Walkthrough,
  eventCount: number,
): FrameDrawing[] {
  return walkthrough.drawingEvents
    .slice(0, eventCount)
    .reduce<FrameDrawing[]>(
      (drawings, event) => applyFrameDrawing(drawings, event.drawing),
      [],
    );
}

/** The coach's playback state at `timeMs` of the audio. It depends on `timeMs` alone, so errors do not accumulate. */
function getTarget(
  {playbackEvents}: Walkthrough,
  frameTable: FrameTable,
  timeMs: number,
) {
  const event =
    playbackEvents[Math.max(0, countEventsUntil(playbackEvents, timeMs) - 1)];
  const playedMs = event.isPlaying ? (timeMs - event.timeMs) * event.rate : 0;
  const positionMs =
    getFrameMidpointMs(frameTable, event.frameIndex) + playedMs;
  const frameIndex = findFrameIndexAt(frameTable, positionMs);
  const isPlaying =
    event.isPlaying && frameIndex < getFrameCount(frameTable) - 1;
  return {positionMs, frameIndex, isPlaying, rate: event.rate};
}

/** Pauses `player` on the frame that the coach saw at `timeMs` of the audio. */
export function pausePlayerAt(
  player: Player,
  walkthrough: Walkthrough,
  timeMs: number,
): void {
  const target = getTarget(walkthrough, player.frameTable, timeMs);
  pauseAtFrame(player, target.frameIndex);
  player.setRate(target.rate);
}

/** Moves `player` towards the coach's state at `timeMs`. Call it on each report of the audio's position. */
export function synchronizePlayer(
  player: Player,
  walkthrough: Walkthrough,
  timeMs: number,
): void {
  const target = getTarget(walkthrough, player.frameTable, timeMs);
  if (!target.isPlaying) {
    pausePlayerAt(player, walkthrough, timeMs);
    return;
  }
  const driftMs =
    (player.getPositionMs() ?? target.positionMs) - target.positionMs;
  if (
    player.getState().isPlaying &&
    Math.abs(driftMs) / target.rate <= MAX_DRIFT_MS
  ) {
    player.setRate(calculateFollowerRate(target.rate, driftMs));
  } else {
    player.setRate(target.rate);
    player.seekToFrame(target.frameIndex);
    player.play();
  }
}
