export type PlaybackHandlers = {
  onProgress(positionMs: number): void;
  onEnd(): void;
};

export interface AudioPlayer {
  /** Plays `path`, which is relative to the documents directory, from its start. */
  start(path: string, handlers: PlaybackHandlers): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}
