export type RecordingEndReason =
  | 'stopped'
  /** A call, the background, or a camera failure. */
  | 'interrupted'
  | 'storageFull'
  | 'disconnected';

/** A recording in progress, on either camera. */
export interface Recording<Result> {
  /** Valid until `stop` is called. */
  getDurationMs(): number;
  /** Does nothing if the recording has already ended. */
  stop(): void;
  /** Resolves when the file is closed, for whatever reason. Never rejects. */
  result: Promise<Result>;
}
