import type {RouteTable} from './routeTable';

export type SyncParamList = {SyncQueue: undefined};

export const syncRoutes: Partial<RouteTable<SyncParamList>> = {};
