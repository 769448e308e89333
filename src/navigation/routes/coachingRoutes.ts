import {CoachPageScreen} from 'screens/coach-page';
import {EditProfileScreen} from 'screens/edit-profile';
import {LibrarySearchScreen} from 'screens/library-search';
import {MyCoachScreen} from 'screens/my-coach';
import {MyStudentsScreen} from 'screens/my-students';
import {ProfileScreen} from 'screens/profile';
import {PublishScreen} from 'screens/publish';
import {StudentScreen} from 'screens/student';
import type {RouteTable} from './routeTable';

export type CoachingParamList = {
  CoachPage: {coachId: string};
  EditProfile: undefined;
  LibrarySearch: undefined;
  MyCoach: undefined;
  MyStudents: undefined;
  Profile: undefined;
  Publish: {videoId: string};
  Student: {learnerId: string; nickname: string};
};

export const coachingRoutes: RouteTable<CoachingParamList> = {
  CoachPage: {component: CoachPageScreen},
  EditProfile: {component: EditProfileScreen},
  LibrarySearch: {component: LibrarySearchScreen},
  MyCoach: {component: MyCoachScreen},
  MyStudents: {component: MyStudentsScreen},
  Profile: {component: ProfileScreen},
  Publish: {component: PublishScreen},
  Student: {component: StudentScreen},
};
