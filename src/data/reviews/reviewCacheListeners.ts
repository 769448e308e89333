import {reviewsApi, type ReviewSummary} from 'data/api/reviewsApi';
import {removeCachedVideos} from 'data/media/videoCache';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {getCacheKey} from 'features/media/mediaCache';

/** The server withholds `thumbUrl` from a coach who has lost access to the video. */
function removeWithheldVideos(
  reviews: Pick<ReviewSummary, 'id' | 'thumbUrl'>[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const cacheIds = reviews
      .filter(review => review.thumbUrl === null)
      .map(({id}) => ({kind: 'review', id}) as const)
      .filter(cacheId => getCacheKey(cacheId) in getState().mediaCache);
    return dispatch(removeCachedVideos(cacheIds));
  };
}

/** Otherwise an earlier stored response would still open a cancelled review's video offline. */
export function registerReviewCacheListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: reviewsApi.endpoints.getReview.matchFulfilled,
    effect: ({payload}, {dispatch}) =>
      dispatch(removeWithheldVideos([payload])),
  });
  startListening({
    matcher: reviewsApi.endpoints.listReviews.matchFulfilled,
    effect: ({payload}, {dispatch}) =>
      dispatch(removeWithheldVideos(payload.pages.flatMap(page => page.items))),
  });
}
