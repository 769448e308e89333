import {createPlayer} from 'features/playback/createPlayer';
import type {Player} from 'features/playback/types';
import {getTimestampMs, type FrameTable} from 'features/timeline/frameTable';

export type SurfaceTiming = {
  seekDurationMs: number;
  /** The time from `play` to the first movement of the picture. */
  startDelayMs: number;
  progressIntervalMs: number;
  /** 1.01 plays 1% too fast. */
  clockRatio: number;
};

export type SimulatedSurface = {
  /** The frames that completed seeks showed, in order. */
  shownFrameIndexes: number[];
  maxSeeksInFlight: number;
  timeMs: number;
  isPlaying: boolean;
};

const DEFAULT_TIMING: SurfaceTiming = {
  seekDurationMs: 20,
  startDelayMs: 0,
  progressIntervalMs: 33,
  clockRatio: 1,
};

/** A player whose surface runs on timers with 1 ms resolution. Use it with Jest's fake timers. */
export function createSimulatedPlayer(
  frameTable: FrameTable,
  timingOverrides: Partial<SurfaceTiming> = {},
): {player: Player; surface: SimulatedSurface} {
  const timing = {...DEFAULT_TIMING, ...timingOverrides};
  const player = createPlayer(frameTable);
  const surface: SimulatedSurface = {
    shownFrameIndexes: [],
    maxSeeksInFlight: 0,
    timeMs: 0,
    isPlaying: false,
  };
  let seeksInFlight = 0;
  let rate = 1;
  let elapsedMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause() {
    surface.isPlaying = false;
    clearInterval(timer);
  }

  function advanceOneMs() {
    elapsedMs += 1;
    if (elapsedMs <= timing.startDelayMs) {
      return;
    }
    surface.timeMs += rate * timing.clockRatio;
    if (surface.timeMs >= frameTable.durationMs) {
      pause();
      player.reportEnd();
    } else if (elapsedMs % timing.progressIntervalMs === 0) {
      player.reportProgress(surface.timeMs);
    }
  }

  player.attachSurface({
    pause,
    play(nextRate) {
      rate = nextRate;
      if (!surface.isPlaying) {
        surface.isPlaying = true;
        elapsedMs = 0;
        timer = setInterval(advanceOneMs, 1);
      }
    },
    async seekToFrame(frameIndex) {
      seeksInFlight += 1;
      surface.maxSeeksInFlight = Math.max(
        surface.maxSeeksInFlight,
        seeksInFlight,
      );
      await new Promise(resolve => setTimeout(resolve, timing.seekDurationMs));
      seeksInFlight -= 1;
      surface.timeMs = getTimestampMs(frameTable, frameIndex);
      surface.shownFrameIndexes.push(frameIndex);
    },
  });

  return {player, surface};
}
