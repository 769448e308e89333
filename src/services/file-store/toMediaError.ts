import {MediaError, type MediaErrorCode} from 'features/media/mediaError';

// POSIX and FFmpeg texts, and Cocoa's error numbers: iOS localises its messages.
const DISK_FULL_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain:640\b/i;
const MISSING_FILE_PATTERN =
  /ENOENT|No such file|does not exist|NSCocoaErrorDomain:(4|260)\b/i;

/** Classifies a rejection of a native library. */
export function toMediaError(
  error: unknown,
  fallbackCode: MediaErrorCode = 'processingFailed',
): MediaError {
  if (error instanceof MediaError) {
    return error;
  }
  const {code = '', message = String(error)} = Object(error);
  const description = `${code} ${message}`.trim();
  if (DISK_FULL_PATTERN.test(description)) {
    return new MediaError('diskFull', description);
  }
  if (MISSING_FILE_PATTERN.test(description)) {
    return new MediaError('missingFile', description);
  }
  return new MediaError(fallbackCode, description);
}
