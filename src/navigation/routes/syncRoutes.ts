import {SyncQueueScreen} from 'screens/sync-queue';
import type {RouteTable} from './routeTable';

export type SyncParamList = {SyncQueue: undefined};

export const syncRoutes: RouteTable<SyncParamList> = {
  SyncQueue: {component: SyncQueueScreen},
};
