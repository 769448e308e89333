import {isAxiosError} from 'axios';
import {MediaError, type MediaErrorCode} from 'features/media/mediaError';
import {parseRetryAfterMs} from 'features/sync/backoff';
import type {Schemas} from './types';

/** A problem code of the server, or the code of a failure on the phone. */
export type ErrorCode =
  | Schemas['ProblemCode']
  | MediaErrorCode
  | 'unreachable'
  | 'signedOut'
  | 'saveFailed'
  | 'keychainUnavailable'
  | 'unknown';

/** The serialisable form of an error, as RTK Query and the outbox store it. */
export type Failure = {
  code: ErrorCode;
  /** Null if there was no HTTP response. */
  status: number | null;
  retryAfterMs: number | null;
};

export class DataError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'DataError';
    this.code = code;
  }
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'retryAfterMs' in error;
}

/** A proxy answers with these, and with no problem code, while the server is down. */
const GATEWAY_STATUSES = [502, 503, 504];

function getDefaultCode(status: number): ErrorCode {
  if (GATEWAY_STATUSES.includes(status)) {
    return 'service_unavailable';
  }
  return status >= 500 ? 'internal_error' : 'unknown';
}

export function toFailure(error: unknown): Failure {
  if (isAxiosError<Partial<Schemas['Problem']> | null>(error)) {
    const {response} = error;
    if (!response) {
      return {code: 'unreachable', status: null, retryAfterMs: null};
    }
    return {
      code: response.data?.code ?? getDefaultCode(response.status),
      status: response.status,
      retryAfterMs: parseRetryAfterMs(
        response.headers['retry-after'],
        Date.now(),
      ),
    };
  }
  if (isFailure(error)) {
    return error;
  }
  const hasCode = error instanceof DataError || error instanceof MediaError;
  return {
    code: hasCode ? error.code : 'unknown',
    status: null,
    retryAfterMs: null,
  };
}

export function getErrorCode(error: unknown): ErrorCode {
  return toFailure(error).code;
}

const TRANSIENT_CODES: ErrorCode[] = [
  'unreachable',
  'signedOut',
  'saveFailed',
  'downloadFailed',
  'keychainUnavailable',
];

/** True if the same request may succeed later with no action by the user. */
export function isTransient({code, status}: Failure): boolean {
  if (status === null) {
    return TRANSIENT_CODES.includes(code);
  }
  return status === 401 || status === 429 || status >= 500;
}
