import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {AccountParamList} from './routes/accountRoutes';
import type {AnalyserParamList} from './routes/analyserRoutes';
import type {CaptureParamList} from './routes/captureRoutes';
import type {CoachingParamList} from './routes/coachingRoutes';
import type {MediaParamList} from './routes/mediaRoutes';
import type {ReviewParamList} from './routes/reviewRoutes';
import type {ShotsParamList} from './routes/shotsRoutes';
import type {SyncParamList} from './routes/syncRoutes';

export type TabParamList = {
  Library: undefined;
  MyVideos: undefined;
  Reviews: {state?: 'pending' | 'reviewed' | 'cancelled'} | undefined;
  Shots: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AnalyserParamList &
  CaptureParamList &
  CoachingParamList &
  MediaParamList &
  ReviewParamList &
  ShotsParamList &
  SyncParamList;

export type StackRoute<Name extends keyof StackParamList> = RouteProp<
  StackParamList,
  Name
>;
