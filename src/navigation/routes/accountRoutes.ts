import {SignInScreen} from 'screens/sign-in';
import type {RouteTable} from './routeTable';

export type AccountParamList = {SignIn: undefined};

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: {component: SignInScreen},
};
