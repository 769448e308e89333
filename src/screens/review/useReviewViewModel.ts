import {getErrorCode} from 'data/api/apiError';
import {useGetReviewQuery, type Review} from 'data/api/reviewsApi';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {deleteDraft} from 'data/reviews/reviewDraftThunks';
import {selectUserId} from 'data/session/sessionSelectors';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useEffect} from 'react';

/** `viewer` is anyone else, who can open a public review only. */
export type ReviewRole = 'learner' | 'coach' | 'viewer';

function getRole(
  review: Review | undefined,
  userId: string | null,
): ReviewRole {
  if (review?.coach.id === userId) {
    return 'coach';
  }
  return review?.learner.id === userId ? 'learner' : 'viewer';
}

export function useReviewViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {reviewId} = useRouteParams<'Review'>();
  const {currentData, error, isFetching, refetch} = useGetReviewQuery(reviewId);
  // RTK Query keeps the last response after a failed refetch.
  const isUnavailable =
    error !== undefined && getErrorCode(error) === 'not_found';
  const review = isUnavailable ? undefined : currentData;
  const role = getRole(review, useAppSelector(selectUserId));
  const isDraftObsolete = role === 'coach' && review?.state !== 'pending';

  useEffect(() => {
    if (isDraftObsolete) {
      dispatch(deleteDraft(reviewId));
    }
  }, [dispatch, isDraftObsolete, reviewId]);

  return {
    review,
    role,
    isUnavailable,
    goBack: () => navigation.goBack(),
    error: isFetching ? undefined : error,
    retry: refetch,
    openCancelledReviews: () =>
      navigation.popTo('Tabs', {
        screen: 'Reviews',
        params: {state: 'cancelled'},
      }),
  };
}
