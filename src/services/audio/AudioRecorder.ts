export type RecordingProgress = {
  positionMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
};

export interface AudioRecorder {
  /** Records to `path`, which is relative to the documents directory. */
  startRecording(
    path: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves when the file is complete. */
  stopRecording(): Promise<void>;
}
