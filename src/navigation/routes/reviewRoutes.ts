import type {RouteTable} from './routeTable';

export type ReviewParamList = {
  SubmitReview: {videoId?: string; coachId?: string};
  Review: {reviewId: string};
};

export const reviewRoutes: Partial<RouteTable<ReviewParamList>> = {};
