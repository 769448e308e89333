import {api, PAGE_OPTIONS} from './api';
import {createRequest} from './createRequest';
import type {Schemas} from './types';

export type Review = Schemas['Review'];
export type ReviewSummary = Schemas['ReviewSummary'];
export type ReviewState = Schemas['ReviewState'];

export type ReviewFilter = {
  state?: ReviewState;
  learnerId?: string;
  videoId?: string;
};

export const REVIEW_LIST_TAG = {type: 'Review', id: 'list'} as const;

export const reviewsApi = api.injectEndpoints({
  endpoints: build => ({
    listReviews: build.infiniteQuery<
      Schemas['ReviewPage'],
      ReviewFilter,
      number
    >({
      infiniteQueryOptions: PAGE_OPTIONS,
      query: ({queryArg: {state, learnerId, videoId}, pageParam}) => ({
        ...createRequest('get', '/reviews', {
          query: {state, learnerId, videoId, page: pageParam},
        }),
        isReadableOffline: true,
      }),
      providesTags: [REVIEW_LIST_TAG],
    }),
    getReview: build.query<Review, string>({
      query: id => ({
        ...createRequest('get', '/reviews/{id}', {id}),
        isReadableOffline: true,
      }),
      providesTags: (_review, _error, id) => [{type: 'Review', id}],
    }),
    setReviewPublic: build.mutation<Review, {id: string; isPublic: boolean}>({
      query: ({id, isPublic}) =>
        createRequest('patch', '/reviews/{id}', {id, body: {isPublic}}),
      invalidatesTags: (_review, _error, {id}) => [
        {type: 'Review', id},
        REVIEW_LIST_TAG,
        'Coach',
      ],
    }),
  }),
});

export const {
  useListReviewsInfiniteQuery,
  useGetReviewQuery,
  useSetReviewPublicMutation,
} = reviewsApi;
