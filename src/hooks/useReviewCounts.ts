import {useListReviewsInfiniteQuery} from 'data/api/reviewsApi';
import {useAppSelector} from 'data/hooks';
import {selectSeenReviewedCount} from 'data/reviews/seenReviewsSlice';
import {selectUser} from 'data/session/sessionSelectors';

const NO_REVIEWS = {pending: 0, reviewed: 0, cancelled: 0};

/** `badgeCount` is a coach's pending reviews, or a learner's unseen finished ones. */
export function useReviewCounts() {
  const role = useAppSelector(selectUser)?.role;
  const seenCount = useAppSelector(selectSeenReviewedCount);
  const {currentData} = useListReviewsInfiniteQuery(
    {state: 'pending'},
    {skip: !role},
  );
  const counts = currentData?.pages[0]?.counts ?? NO_REVIEWS;
  const unseenCount = Math.max(0, counts.reviewed - seenCount);
  return {counts, badgeCount: role === 'coach' ? counts.pending : unseenCount};
}
