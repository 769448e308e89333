import type {RouteTable} from './routeTable';

export type AccountParamList = {SignIn: undefined};

export const accountRoutes: Partial<RouteTable<AccountParamList>> = {};
