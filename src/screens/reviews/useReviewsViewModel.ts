import {
  useIsFocused,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {getPageItems} from 'data/api/api';
import {
  useListReviewsInfiniteQuery,
  type ReviewState,
} from 'data/api/reviewsApi';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectQueuedSubmissions} from 'data/reviews/reviewSelectors';
import {reviewedTabSeen} from 'data/reviews/seenReviewsSlice';
import {useReviewCounts} from 'hooks/useReviewCounts';
import {useStackNavigation} from 'navigation/hooks';
import type {TabParamList} from 'navigation/paramLists';
import {useEffect} from 'react';

export function useReviewsViewModel(userId: string) {
  const dispatch = useAppDispatch();
  const stackNavigation = useStackNavigation();
  const tabNavigation =
    useNavigation<BottomTabNavigationProp<TabParamList, 'Reviews'>>();
  const state =
    useRoute<RouteProp<TabParamList, 'Reviews'>>().params?.state ?? 'pending';
  const isFocused = useIsFocused();
  const {counts} = useReviewCounts();
  const query = useListReviewsInfiniteQuery({state});
  const reviews = getPageItems(query.currentData);

  // A submission stays queued for a moment after the server has listed it.
  const submissions = useAppSelector(selectQueuedSubmissions).filter(
    ({operation}) => !reviews.some(review => review.id === operation.id),
  );

  useEffect(() => {
    if (isFocused && state === 'reviewed' && counts.reviewed > 0) {
      dispatch(reviewedTabSeen({userId, reviewedCount: counts.reviewed}));
    }
  }, [counts.reviewed, dispatch, isFocused, state, userId]);

  return {
    state,
    query,
    reviews,
    submissions: state === 'pending' ? submissions : [],
    pendingCount: counts.pending + submissions.length,
    selectState: (nextState: ReviewState) =>
      tabNavigation.setParams({state: nextState}),
    startSubmission: () => stackNavigation.navigate('SubmitReview', {}),
  };
}
