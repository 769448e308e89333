import type {RouteTable} from './routeTable';

export type CoachingParamList = {
  Profile: undefined;
  CoachPage: {coachId: string};
  Publish: {videoId: string};
};

export const coachingRoutes: Partial<RouteTable<CoachingParamList>> = {};
