export type TeeView = 'face-on' | 'down-the-line';

/** Frame 0 and the last frame show an empty tee. Both views share one timing. */
export type TeeTiming = {
  fps: number;
  /** The ball is at rest and the golfer is at address. */
  addressFrameIndex: number;
  lastFrameIndex: number;
};

export type TeeTimeline = {
  rollBallIn(nowMs: number): void;
  /** Rolls a ball in first if the tee is empty. */
  hitBall(nowMs: number): void;
  getFrameIndexAt(timeMs: number): number;
  /** The footage frame that a camera running at `fps` sees in each of its frames. */
  listFrameIndexes(startMs: number, endMs: number, fps: number): number[];
};

type Playback = {
  startMs: number;
  endMs: number;
  startFrameIndex: number;
  endFrameIndex: number;
};

/** Maps time to a frame of the tee footage, which holds still between actions. */
export function createTeeTimeline(timing: TeeTiming): TeeTimeline {
  const frameIntervalMs = 1000 / timing.fps;
  const playbacks: Playback[] = [];

  function hasBall(): boolean {
    return playbacks.at(-1)?.endFrameIndex === timing.addressFrameIndex;
  }

  function enqueuePlayback(
    nowMs: number,
    startFrameIndex: number,
    endFrameIndex: number,
  ): void {
    const startMs = Math.max(nowMs, playbacks.at(-1)?.endMs ?? 0);
    const endMs = startMs + (endFrameIndex - startFrameIndex) * frameIntervalMs;
    playbacks.push({startMs, endMs, startFrameIndex, endFrameIndex});
  }

  function rollBallIn(nowMs: number): void {
    if (!hasBall()) {
      enqueuePlayback(nowMs, 0, timing.addressFrameIndex);
    }
  }

  function getFrameIndexAt(timeMs: number): number {
    const playback = playbacks.findLast(({startMs}) => startMs <= timeMs);
    if (!playback) {
      return 0;
    }
    const frameCount = Math.floor(
      (timeMs - playback.startMs) / frameIntervalMs,
    );
    return Math.min(
      playback.startFrameIndex + frameCount,
      playback.endFrameIndex,
    );
  }

  return {
    rollBallIn,
    getFrameIndexAt,
    hitBall(nowMs) {
      rollBallIn(nowMs);
      enqueuePlayback(nowMs, timing.addressFrameIndex, timing.lastFrameIndex);
    },
    listFrameIndexes(startMs, endMs, fps) {
      const length = Math.max(1, Math.round(((endMs - startMs) * fps) / 1000));
      return Array.from({length}, (_, index) =>
        getFrameIndexAt(startMs + (index * 1000) / fps),
      );
    },
  };
}
