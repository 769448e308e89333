import type {FrameTable} from 'features/timeline/frameTable';

export const PLAYBACK_RATES = [0.125, 0.25, 0.5, 1, 2] as const;

export type PlayerState = {
  frameIndex: number;
  isPlaying: boolean;
  rate: number;
  isLooping: boolean;
};

export type PlayerListener = (
  state: PlayerState,
  previousState: PlayerState,
) => void;

/** The view that decodes and shows the frames. */
export type PlayerSurface = {
  seekToFrame(frameIndex: number): Promise<void>;
  play(rate: number): void;
  pause(): void;
};

/** Holds playback state outside React, so that a frame change renders only its subscribers. */
export type Player = {
  frameTable: FrameTable;
  getState(): PlayerState;
  subscribe(listener: PlayerListener): () => void;
  /** Clamps `frameIndex`. Playback, if any, continues from that frame. */
  seekToFrame(frameIndex: number): void;
  /** Restarts from the first frame when called on the last one. */
  play(): void;
  pause(): void;
  setRate(rate: number): void;
  setLooping(isLooping: boolean): void;
  /** True until the surface shows the frame of the newest seek. */
  isSeeking(): boolean;
  /** The playback position now, or null until the surface reports one after a play or a seek. */
  getPositionMs(): number | null;

  /** Null detaches the surface. */
  attachSurface(surface: PlayerSurface | null): void;
  reportProgress(timeMs: number): void;
  reportEnd(): void;
};
