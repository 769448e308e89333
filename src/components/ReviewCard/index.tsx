import {QueueEntryStatus} from 'components/QueueEntryStatus';
import {StatusBadge} from 'components/StatusBadge';
import type {ReviewSummary} from 'data/api/reviewsApi';
import {useAppSelector} from 'data/hooks';
import {selectQueuedClosures} from 'data/reviews/reviewSelectors';
import {selectUserId} from 'data/session/sessionSelectors';
import {useStackNavigation} from 'navigation/hooks';
import {describeClosure, describeReviewStatus} from './describeReviewStatus';
import {ReviewCardLayout} from './ReviewCardLayout';

export function ReviewCard({review}: {review: ReviewSummary}) {
  const navigation = useStackNavigation();
  const isCoach = useAppSelector(selectUserId) === review.coach.id;
  const closure = useAppSelector(selectQueuedClosures).find(
    ({operation}) => operation.id === review.id,
  );
  const status =
    closure && review.state === 'pending'
      ? describeClosure(closure, isCoach)
      : describeReviewStatus(review, isCoach);
  return (
    <ReviewCardLayout
      title={review.title}
      thumbnailUri={review.thumbUrl}
      person={isCoach ? review.learner : review.coach}
      date={review.closedAt ?? review.createdAt}
      quote={review.state === 'reviewed' ? review.coachComment : review.note}
      badge={<StatusBadge {...status} />}
      footer={closure && <QueueEntryStatus entry={closure} />}
      onPress={() => navigation.navigate('Review', {reviewId: review.id})}
    />
  );
}
