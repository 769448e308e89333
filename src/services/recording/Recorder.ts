import type {TaskOptions} from 'features/media/taskOptions';

import type {Recording, RecordingEndReason} from './Recording';

export type CaptureSource = 'phone' | 'camera';

export type RecordedFile = {
  /** The sensor's rate, if the file may play slower than real time. */
  captureFps: number | null;
  /** Brings the file into the recordings directory, and returns its path. */
  retrieve(options?: TaskOptions): Promise<string>;
  /** Deletes the file from where it was recorded. */
  discard(): Promise<void>;
};

export type RecordingResult = {
  reason: RecordingEndReason;
  file: RecordedFile | null;
};

/** Records on either camera. */
export type Recorder = {
  source: CaptureSource;
  /** After a crash, a `manual` recording is recovered and a `segment` is deleted. */
  start(kind: 'manual' | 'segment'): Promise<Recording<RecordingResult>>;
};
