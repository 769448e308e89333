import {
  clampFrameIndex,
  findFrameIndexAt,
  getFrameCount,
  type FrameTable,
} from 'features/timeline/frameTable';
import {createSeekQueue} from './seekQueue';
import type {Player, PlayerListener, PlayerState, PlayerSurface} from './types';

type ProgressReport = {timeMs: number; reportedAtMs: number};

export function createPlayer(
  frameTable: FrameTable,
  initialFrameIndex = 0,
): Player {
  const lastFrameIndex = getFrameCount(frameTable) - 1;
  const listeners = new Set<PlayerListener>();
  let surface: PlayerSurface | null = null;
  let progress: ProgressReport | null = null;
  let state: PlayerState = {
    frameIndex: clampFrameIndex(frameTable, initialFrameIndex),
    isPlaying: false,
    rate: 1,
    isLooping: false,
  };

  const seekQueue = createSeekQueue(
    async frameIndex => surface?.seekToFrame(frameIndex),
    resumeSurface,
  );

  function resumeSurface() {
    if (state.isPlaying && !seekQueue.isBusy()) {
      surface?.play(state.rate);
    }
  }

  function updateState(changes: Partial<PlayerState>) {
    const previousState = state;
    const nextState = {...state, ...changes};
    state = nextState;
    listeners.forEach(listener => listener(nextState, previousState));
  }

  function showFrame(frameIndex: number, isPlaying: boolean) {
    if (state.isPlaying) {
      surface?.pause();
    }
    progress = null;
    seekQueue.request(frameIndex);
    updateState({frameIndex, isPlaying});
  }

  return {
    frameTable,
    getState: () => state,
    isSeeking: seekQueue.isBusy,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    seekToFrame(requestedFrameIndex) {
      const frameIndex = clampFrameIndex(frameTable, requestedFrameIndex);
      if (frameIndex !== state.frameIndex) {
        showFrame(frameIndex, state.isPlaying);
      }
    },

    play() {
      if (state.isPlaying) {
        return;
      }
      if (state.frameIndex === lastFrameIndex) {
        showFrame(0, true);
      } else {
        updateState({isPlaying: true});
        resumeSurface();
      }
    },

    pause() {
      // The surface runs ahead of its last report, so seek back to the reported frame.
      if (state.isPlaying) {
        showFrame(state.frameIndex, false);
      }
    },

    setRate(rate) {
      if (rate !== state.rate) {
        updateState({rate});
        resumeSurface();
      }
    },

    setLooping(isLooping) {
      if (isLooping !== state.isLooping) {
        updateState({isLooping});
      }
    },

    getPositionMs: () =>
      progress &&
      progress.timeMs + (Date.now() - progress.reportedAtMs) * state.rate,

    attachSurface(nextSurface) {
      surface = nextSurface;
      if (surface) {
        progress = null;
        seekQueue.request(state.frameIndex);
      }
    },

    reportProgress(timeMs) {
      if (!state.isPlaying || seekQueue.isBusy()) {
        return;
      }
      progress = {timeMs, reportedAtMs: Date.now()};
      const frameIndex = findFrameIndexAt(frameTable, timeMs);
      if (frameIndex !== state.frameIndex) {
        updateState({frameIndex});
      }
    },

    reportEnd() {
      if (state.isPlaying) {
        showFrame(state.isLooping ? 0 : lastFrameIndex, state.isLooping);
      }
    },
  };
}
