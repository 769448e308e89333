import {LaunchMonitorScreen} from 'screens/launch-monitor';
import {MonitorSettingsScreen} from 'screens/monitor-settings';
import {ShotHistoryScreen} from 'screens/shot-history';
import {ShotSessionScreen} from 'screens/shot-session';
import type {RouteTable} from './routeTable';

export type ShotsParamList = {
  LaunchMonitor: undefined;
  MonitorSettings: undefined;
  ShotHistory: undefined;
  ShotSession: {sessionId: string; club?: string | null};
};

export const shotsRoutes: RouteTable<ShotsParamList> = {
  LaunchMonitor: {component: LaunchMonitorScreen},
  MonitorSettings: {component: MonitorSettingsScreen},
  ShotHistory: {component: ShotHistoryScreen},
  ShotSession: {component: ShotSessionScreen},
};
