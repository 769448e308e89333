import type {RouteTable} from './routeTable';

export type CaptureParamList = {Capture: undefined};

export const captureRoutes: Partial<RouteTable<CaptureParamList>> = {};
