import {PlayableVideoStatus} from 'components/PlayableVideoStatus';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import type {Review} from 'data/api/reviewsApi';
import {usePlayableVideo} from 'hooks/usePlayableVideo';
import {DraftWorkspace} from './draft/DraftWorkspace';
import {ReadOnlyWorkspace} from './read-only/ReadOnlyWorkspace';
import type {ReviewRole} from './useReviewViewModel';

export function ReviewVideo({
  review,
  role,
}: {
  review: Review;
  role: ReviewRole;
}) {
  const playable = usePlayableVideo({kind: 'review', reviewId: review.id});
  if (playable.status !== 'ready') {
    return (
      <Screen
        variant="fullScreen"
        header={<ScreenHeader title={review.title} />}>
        <PlayableVideoStatus playable={playable} />
      </Screen>
    );
  }
  return role === 'coach' && review.state === 'pending' ? (
    <DraftWorkspace review={review} video={playable.video} />
  ) : (
    <ReadOnlyWorkspace review={review} role={role} video={playable.video} />
  );
}
