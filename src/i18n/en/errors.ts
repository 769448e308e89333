import type {ErrorCode} from 'data/api/apiError';
import type {MediaErrorCode} from 'features/media/mediaError';

const tryAgain = 'Something went wrong. Please try again.';
const uploadInterrupted = 'The upload was interrupted. Please try again.';
const signInAgain = 'Please sign in to carry on.';

/** By error code. The media catalog has the text of each MediaErrorCode. */
export const errors = {
  unreachable: 'We can’t reach Throughline. Check your connection.',
  signedOut: signInAgain,
  saveFailed:
    'We couldn’t save to this phone. Free up some space and try again.',
  keychainUnavailable:
    'We couldn’t use this phone’s secure storage. Unlock it and try again.',
  unknown: tryAgain,

  invalid_request: 'Some of that wasn’t accepted. Check it and try again.',
  body_too_large: 'That’s too much to send at once. Remove some and try again.',
  not_found: 'That’s no longer available.',
  method_not_allowed: 'Please update Throughline to carry on.',
  unauthorized: signInAgain,
  invalid_code: 'That code is wrong or has expired.',
  invalid_refresh_token: signInAgain,
  invalid_signature: 'That link has expired. Please try again.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  mail_unavailable: 'We couldn’t send the email. Try again in a minute.',
  service_unavailable: 'Throughline is busy right now. Try again in a minute.',
  internal_error: 'Something went wrong on our side. Please try again.',
  role_already_set: 'This account is already set up as a learner or a coach.',
  coach_role_required: 'Only a coach can do that.',
  learner_role_required: 'Only a learner can do that.',
  record_deleted: 'That was deleted on another phone.',
  record_limit_reached:
    'Your account can’t hold any more of these. Delete some you no longer need.',
  id_conflict: 'That belongs to another account.',
  upload_not_found: uploadInterrupted,
  upload_incomplete: uploadInterrupted,
  upload_in_use: uploadInterrupted,
  upload_offset_mismatch: uploadInterrupted,
  upload_too_large: 'That file is too large to upload. Try a shorter clip.',
  storage_limit_reached:
    'Your cloud storage is full. Delete some backed-up videos, then try again.',
  unsupported_media: 'That type of file isn’t supported.',
  truncated_media: 'That file is damaged or incomplete.',
  video_too_long: 'A swing for review can be up to 60 seconds. Clip it first.',
  video_resolution_too_high: 'A swing for review can be up to 1080p.',
  not_video_owner: 'You can only send your own videos.',
  video_has_pending_review:
    'This video is waiting for a coach. Cancel the review before you delete it.',
  publishing_blocked: 'This video can’t be shown in the library.',
  category_reserved:
    'Pro Swings is for licensed videos. Choose another category.',
  coach_not_available: 'This coach isn’t taking swings from you right now.',
  pending_review_limit_reached:
    'You already have 5 swings waiting for a coach. Cancel one, or wait for a reply.',
  review_closed: 'This review has already been finished or cancelled.',
  review_feedback_required: 'Add a comment, a voice note or a drawing first.',
  learner_code_not_found: 'No learner has that ID. Check it and try again.',
  invalid_link_transition:
    'That request has already been answered or withdrawn.',
} satisfies Record<Exclude<ErrorCode, MediaErrorCode>, string>;
