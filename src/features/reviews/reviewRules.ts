export const MAX_PENDING_REVIEWS = 5;
export const MAX_REVIEW_DURATION_MS = 60_000;
/** In Unicode code points, as the server counts. */
export const MAX_NOTE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 2000;

/** Named as the server's problem codes for the same rules. */
export type SubmissionProblem =
  'pending_review_limit_reached' | 'video_too_long';

export function findSubmissionProblem({
  durationMs,
  pendingCount,
}: {
  durationMs: number;
  pendingCount: number;
}): SubmissionProblem | null {
  if (pendingCount >= MAX_PENDING_REVIEWS) {
    return 'pending_review_limit_reached';
  }
  return durationMs > MAX_REVIEW_DURATION_MS ? 'video_too_long' : null;
}
