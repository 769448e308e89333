import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useAppSelector} from 'data/hooks';
import {selectSessionStatus} from 'data/session/sessionSelectors';
import {useSessionExpiryNotice} from 'hooks/useSessionExpiryNotice';
import {ProfileSetupScreen} from 'screens/profile-setup';
import {colors} from 'theme';
import {navigationRef} from './navigationRef';
import {accountRoutes} from './routes/accountRoutes';
import {analyserRoutes} from './routes/analyserRoutes';
import {captureRoutes} from './routes/captureRoutes';
import {coachingRoutes} from './routes/coachingRoutes';
import {mediaRoutes} from './routes/mediaRoutes';
import {reviewRoutes} from './routes/reviewRoutes';
import {shotsRoutes} from './routes/shotsRoutes';
import {syncRoutes} from './routes/syncRoutes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

const routes = {
  ...accountRoutes,
  ...analyserRoutes,
  ...captureRoutes,
  ...coachingRoutes,
  ...mediaRoutes,
  ...reviewRoutes,
  ...shotsRoutes,
  ...syncRoutes,
};

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
};

export function RootNavigator() {
  const sessionStatus = useAppSelector(selectSessionStatus);
  useSessionExpiryNotice();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(routes).map(([name, route]) => (
          <Stack.Screen key={name} name={name} {...route} />
        ))}
      </Stack.Navigator>
      {sessionStatus === 'needsProfile' && <ProfileSetupScreen />}
    </NavigationContainer>
  );
}
