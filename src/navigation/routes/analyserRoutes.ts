import type {VideoReference} from 'features/video/videoReference';
import {AnalyserScreen} from 'screens/analyser';
import {CompareScreen} from 'screens/compare';
import {fullScreenOptions, type RouteTable} from './routeTable';

export type AnalyserParamList = {
  Analyser: {video: VideoReference; frameIndex?: number};
  /** `offsetMs` is the time in `second` minus the time in `first`, for two views of one swing. */
  Compare: {first: VideoReference; second?: VideoReference; offsetMs?: number};
};

export const analyserRoutes: RouteTable<AnalyserParamList> = {
  Analyser: {component: AnalyserScreen, options: fullScreenOptions},
  Compare: {component: CompareScreen, options: fullScreenOptions},
};
