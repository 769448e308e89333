import type {Player} from 'features/playback/types';
import {pausePlayerAt, synchronizePlayer} from 'features/walkthrough/replay';
import type {Walkthrough} from 'features/walkthrough/walkthrough';
import {createMutex} from 'features/async/createMutex';
import type {AudioPlayer} from 'services/audio/AudioPlayer';

export type PlaybackState = {
  status: 'idle' | 'loading' | 'playing' | 'paused';
  positionMs: number;
};

type Options = {
  audioPlayer: AudioPlayer;
  player: Player;
  /** Null for a voice comment whose events are absent or invalid. */
  walkthrough: Walkthrough | null;
  loadAudioPath(): Promise<string>;
  onError(error: unknown): void;
};

export type WalkthroughPlayback = {
  getState(): PlaybackState;
  subscribe(listener: () => void): () => void;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
};

const IDLE: PlaybackState = {status: 'idle', positionMs: 0};

/** Plays the voice, and drives the video from the voice's position. */
export function createWalkthroughPlayback({
  audioPlayer,
  player,
  walkthrough,
  loadAudioPath,
  onError,
}: Options): WalkthroughPlayback {
  const listeners = new Set<() => void>();
  const runExclusive = createMutex();
  let state = IDLE;
  let isAudioOpen = false;

  function updateState(changes: Partial<PlaybackState>): void {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  function showPosition(): void {
    if (walkthrough) {
      const movePlayer =
        state.status === 'playing' ? synchronizePlayer : pausePlayerAt;
      movePlayer(player, walkthrough, state.positionMs);
    }
  }

  /** Audio commands are asynchronous, so they run one at a time. */
  function runCommand(command: () => Promise<void>): Promise<void> {
    return runExclusive(command).catch(error => {
      isAudioOpen = false;
      updateState(IDLE);
      onError(error);
    });
  }

  function handleProgress(positionMs: number): void {
    if (state.status === 'playing') {
      updateState({positionMs});
      showPosition();
    }
  }

  function stop(): Promise<void> {
    if (state.status === 'playing') {
      updateState({status: 'paused'});
      showPosition();
    }
    updateState(IDLE);
    return runCommand(async () => {
      if (isAudioOpen) {
        isAudioOpen = false;
        await audioPlayer.stop();
      }
    });
  }

  async function startAudio(): Promise<void> {
    const audioPath = isAudioOpen ? null : await loadAudioPath();
    // A pause or a stop during the download cancels the start.
    if (state.status !== 'loading') {
      return;
    }
    if (audioPath) {
      await audioPlayer.start(audioPath, {
        onProgress: handleProgress,
        onEnd: stop,
      });
      isAudioOpen = true;
    } else {
      await audioPlayer.resume();
    }
    await audioPlayer.seek(state.positionMs);
    if (state.status === 'loading') {
      updateState({status: 'playing'});
    }
  }

  return {
    getState: () => state,
    stop,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    play() {
      updateState({status: 'loading'});
      showPosition();
      return runCommand(startAudio);
    },
    async pause() {
      if (state.status === 'playing' || state.status === 'loading') {
        updateState({status: 'paused'});
        showPosition();
        await runCommand(async () =>
          isAudioOpen ? audioPlayer.pause() : undefined,
        );
      }
    },
    async seek(positionMs) {
      const isRunning =
        state.status === 'playing' || state.status === 'loading';
      updateState({positionMs, status: isRunning ? 'loading' : 'paused'});
      showPosition();
      if (isRunning) {
        await runCommand(startAudio);
      }
    },
  };
}
