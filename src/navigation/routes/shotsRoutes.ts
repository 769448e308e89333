import type {RouteTable} from './routeTable';

export type ShotsParamList = {ShotHistory: undefined};

export const shotsRoutes: Partial<RouteTable<ShotsParamList>> = {};
