import type {RouteTable} from './routeTable';

export type MediaParamList = {
  Clip: {videoId: string; isForReview?: boolean};
  SavedImages: undefined;
};

export const mediaRoutes: Partial<RouteTable<MediaParamList>> = {};
