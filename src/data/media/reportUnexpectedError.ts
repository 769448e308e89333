import {type ErrorCode, getErrorCode} from 'data/api/apiError';
import type {CrashReporter} from 'services/crash-reporter/CrashReporter';

const UNEXPECTED_CODES: ErrorCode[] = ['processingFailed', 'unknown'];

/** A full disk, a lost connection or a cancellation is not a defect, and is not reported. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (UNEXPECTED_CODES.includes(getErrorCode(error))) {
    crashReporter.reportError(error);
  }
}
