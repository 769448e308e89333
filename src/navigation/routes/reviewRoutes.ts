import {ReviewScreen} from 'screens/review';
import {SubmitReviewScreen} from 'screens/submit-review';
import {fullScreenOptions, type RouteTable} from './routeTable';

export type ReviewParamList = {
  SubmitReview: {videoId?: string; coachId?: string};
  Review: {reviewId: string};
};

export const reviewRoutes: RouteTable<ReviewParamList> = {
  SubmitReview: {component: SubmitReviewScreen},
  Review: {component: ReviewScreen, options: fullScreenOptions},
};
