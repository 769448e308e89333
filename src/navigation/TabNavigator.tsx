import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {LibraryScreen} from 'screens/library';
import {MyVideosScreen} from 'screens/my-videos';
import {ReviewsScreen} from 'screens/reviews';
import {ShotsScreen} from 'screens/shots';
import type {TabParamList} from './paramLists';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="MyVideos" component={MyVideosScreen} />
      <Tabs.Screen name="Reviews" component={ReviewsScreen} />
      <Tabs.Screen name="Shots" component={ShotsScreen} />
    </Tabs.Navigator>
  );
}
