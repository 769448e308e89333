import type {VideoReference} from './videoReference';

/** The ID under which the user's drawings and last frame for `reference` are stored. */
export function getReferenceId(reference: VideoReference): string {
  return reference.kind === 'review' ? reference.reviewId : reference.videoId;
}
