import type {CameraAddress} from 'features/connected-camera/cameraAddress';
import type {CameraErrorCode} from 'features/connected-camera/cameraError';
import type {TaskOptions} from 'features/media/taskOptions';
import type {Recording, RecordingEndReason} from 'services/recording/Recording';
import type {Unsubscribe} from 'services/subscription';

export const MAX_RECONNECT_ATTEMPTS = 3;

export type CameraInfo = {
  address: CameraAddress;
  model: string;
  serialNumber: string;
};

export type CameraStatus =
  /** `lostCamera` is set when every reconnect attempt failed. */
  | {state: 'disconnected'; lostCamera?: CameraInfo}
  /** `reconnectAttempt` counts from 1, and is absent when joining. */
  | {state: 'connecting'; reconnectAttempt?: number}
  | {state: 'live'; camera: CameraInfo}
  | {state: 'error'; address: CameraAddress; code: CameraErrorCode};

export type CameraSettingName =
  | 'resolution'
  | 'frameRate'
  | 'highFrameRate'
  | 'exposure'
  | 'iso'
  | 'shutterMode'
  | 'shutter';

export type CameraSetting = {
  name: CameraSettingName;
  /** The camera's own identifier. */
  key: string;
  value: string;
  options: string[];
  isReadOnly: boolean;
};

export type CameraFileDetails = {
  width: number;
  height: number;
  durationMs: number;
  createdAtMs: number;
};

export type CameraRecordingResult = {
  reason: RecordingEndReason;
  /** The file on the camera's card. Null if the camera did not name it. */
  cameraPath: string | null;
  /** The sensor's rate in a high frame rate mode. The file may play slower. */
  captureFps: number | null;
};

/** A Wi-Fi camera. Promises reject with a CameraError. */
export interface CameraLink {
  scan(): Promise<CameraInfo[]>;
  /** Never rejects: the outcome is the status. */
  join(address: CameraAddress): Promise<void>;
  /** Stops a recording in progress and releases the camera. */
  leave(): Promise<void>;
  getStatus(): CameraStatus;
  subscribeToStatus(listener: () => void): Unsubscribe;
  /** Streams JPEG images from the live camera until unsubscribed. */
  subscribeToPreview(
    listener: (jpeg: Uint8Array<ArrayBuffer>) => void,
  ): Unsubscribe;
  /** The settings that this camera supports, with their current options. */
  readSettings(): Promise<CameraSetting[]>;
  writeSetting(key: string, value: string): Promise<void>;
  startRecording(): Promise<Recording<CameraRecordingResult>>;
  /** The paths of the videos on the card, newest first. */
  listFiles(): Promise<string[]>;
  readFileDetails(cameraPath: string): Promise<CameraFileDetails>;
  readThumbnail(cameraPath: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resumes an earlier download of the same file. Resolves to a FileStore path. */
  downloadFile(cameraPath: string, options?: TaskOptions): Promise<string>;
  deleteFile(cameraPath: string): Promise<void>;
}
