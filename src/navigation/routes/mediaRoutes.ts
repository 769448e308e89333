import {ClipScreen} from 'screens/clip';
import {SavedImageScreen} from 'screens/saved-image';
import {SavedImagesScreen} from 'screens/saved-images';

import {fullScreenOptions, type RouteTable} from './routeTable';

export type MediaParamList = {
  Clip: {videoId: string; isForReview?: boolean};
  SavedImages: undefined;
  SavedImage: {imageId: string};
};

export const mediaRoutes: RouteTable<MediaParamList> = {
  Clip: {component: ClipScreen, options: fullScreenOptions},
  SavedImages: {component: SavedImagesScreen},
  SavedImage: {component: SavedImageScreen, options: fullScreenOptions},
};
