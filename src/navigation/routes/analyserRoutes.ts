import type {VideoReference} from 'features/video/videoReference';
import type {RouteTable} from './routeTable';

export type AnalyserParamList = {
  Analyser: {video: VideoReference; frameIndex?: number};
  Compare: {first: VideoReference; second?: VideoReference; offsetMs?: number};
};

export const analyserRoutes: Partial<RouteTable<AnalyserParamList>> = {};
