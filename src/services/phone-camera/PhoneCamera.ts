import type {ComponentType} from 'react';

import type {BallReport} from 'features/auto-capture/ballReport';
import type {BallRegion} from 'features/ball-detection/types';
import type {Size} from 'features/geometry/types';
import type {Recording, RecordingEndReason} from 'services/recording/Recording';

export const FRAME_RATES = [30, 60, 120, 240];

export type CameraPosition = 'back' | 'front';

export type PhoneRecordingRequest = {
  /** A FileStore path. */
  path: string;
  /** At this size the recording ends with the reason `storageFull`. */
  maxSizeBytes: number;
};

/** A running camera, in one configuration. */
export type PhoneCameraSession = {
  /** The members of FRAME_RATES that the device supports. */
  supportedFrameRates: number[];
  /** The rate that the device chose, which may be below the requested one. */
  selectedFps: number;
  /** The upright picture. */
  pictureSize: Size;
  fileExtension: 'mov' | 'mp4';
  startRecording(
    request: PhoneRecordingRequest,
  ): Promise<Recording<RecordingEndReason>>;
};

export type PhoneCameraProps = {
  position: CameraPosition;
  fps: number;
  hasAudio: boolean;
  isActive: boolean;
  resizeMode: 'cover' | 'contain';
  /** Adds a frame stream to the session. It costs power, so it is off unless needed. */
  isStreamingFrames: boolean;
  /** Null turns ball detection off. A new object restarts the detector. */
  ballRegion: BallRegion | null;
  /** Must be stable, or the detector restarts. */
  onBallReport(report: BallReport): void;
  /** Null while the camera is inactive, interrupted or being configured. */
  onSessionChange(session: PhoneCameraSession | null): void;
  onError(error: Error): void;
};

/** Shows the camera's picture, never mirrored, and fills its parent. */
export type PhoneCamera = ComponentType<PhoneCameraProps>;
