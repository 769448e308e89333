import {useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParamList, StackRoute} from './paramLists';

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

export function useRouteParams<
  Name extends keyof StackParamList,
>(): StackParamList[Name] {
  return useRoute<StackRoute<Name>>().params as StackParamList[Name];
}
