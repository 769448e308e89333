import {findSubmissionProblem} from './reviewRules';

it.each([
  [60_000, 4, null],
  [60_001, 4, 'video_too_long'],
  [60_000, 5, 'pending_review_limit_reached'],
])(
  'with %i ms and %i pending reviews finds %p',
  (durationMs, pendingCount, expected) => {
    expect(findSubmissionProblem({durationMs, pendingCount})).toBe(expected);
  },
);
