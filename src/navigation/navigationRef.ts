import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackParamList} from './paramLists';

export const navigationRef = createNavigationContainerRef<StackParamList>();
