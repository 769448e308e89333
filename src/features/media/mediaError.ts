export type MediaErrorCode =
  | 'cancelled'
  | 'diskFull'
  | 'downloadFailed'
  | 'emptyFile'
  | 'missingFile'
  | 'notVideo'
  | 'processingFailed'
  | 'tooLarge'
  | 'tooLong'
  | 'truncatedFile'
  | 'unsupportedCodec';

/** A failure of a media service. `code` selects the message that the user sees. */
export class MediaError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string) {
    super(message);
    this.name = 'MediaError';
    this.code = code;
  }
}

export class UnsupportedCodecError extends MediaError {
  readonly codec: string;

  constructor(codec: string) {
    super('unsupportedCodec', `no decoder for codec ${codec}`);
    this.codec = codec;
  }
}

export function getMediaErrorCode(error: unknown): MediaErrorCode {
  return error instanceof MediaError ? error.code : 'processingFailed';
}

export function isCancellation(error: unknown): boolean {
  return getMediaErrorCode(error) === 'cancelled';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new MediaError('cancelled', 'signal was aborted');
  }
}

/** True if the file itself is damaged, so that another attempt cannot succeed. */
export function isUnreadableVideo(error: unknown): boolean {
  return ['emptyFile', 'notVideo', 'truncatedFile'].includes(
    getMediaErrorCode(error),
  );
}
