import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type RouteDefinition = {
  component: ComponentType;
  options?: NativeStackNavigationOptions;
};

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;

/** For screens that also work in landscape and use horizontal drags. */
export const fullScreenOptions: NativeStackNavigationOptions = {
  orientation: 'all',
  gestureEnabled: false,
};
