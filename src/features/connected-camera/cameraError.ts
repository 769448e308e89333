export type CameraErrorCode =
  | 'unreachable'
  | 'localNetworkDenied'
  /** Another client owns the camera's session. */
  | 'busy'
  | 'authenticationRequired'
  | 'unexpectedReply'
  | 'unsupportedSetting'
  | 'noCard'
  | 'rejected';

/** A failure of the connected camera. `code` selects the message that the user sees. */
export class CameraError extends Error {
  readonly code: CameraErrorCode;

  constructor(code: CameraErrorCode, message: string) {
    super(message);
    this.name = 'CameraError';
    this.code = code;
  }
}

export function getCameraErrorCode(error: unknown): CameraErrorCode {
  return error instanceof CameraError ? error.code : 'unexpectedReply';
}
