import type {Notice} from 'components/NoticeCard';
import type {MonitorFault} from 'features/shots/types';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type {
  ConnectionFailure,
  MonitorStatus,
  ScanFailure,
} from 'services/monitor-link/MonitorLink';
import type {Tone} from 'theme';

const LOW_BATTERY_PERCENT = 15;

export type MonitorProblem =
  ConnectionFailure | ScanFailure | MonitorFault | 'asleep' | 'lowBattery';

const PROBLEM_ICONS: Partial<Record<MonitorProblem, LucideIcon>> = {
  bluetoothOff: BluetoothOff,
  permissionDenied: BluetoothOff,
  unsupported: BluetoothOff,
  unreachable: Unlink,
  connectionLost: Unlink,
  lowBattery: BatteryLow,
};

/** The most urgent one, if there are several. */
export function findProblem(status: MonitorStatus): MonitorProblem | null {
  if (status.phase !== 'connected') {
    return status.phase === 'failed' ? status.failure : null;
  }
  if (status.fault) {
    return status.fault;
  }
  if (status.activity === 'asleep') {
    return 'asleep';
  }
  return status.batteryPercent !== null &&
    status.batteryPercent <= LOW_BATTERY_PERCENT
    ? 'lowBattery'
    : null;
}

export function describeProblem(problem: MonitorProblem): Notice {
  const icon = PROBLEM_ICONS[problem] ?? TriangleAlert;
  return problem === 'permissionDenied'
    ? {
        icon,
        title: t('permissions.bluetooth.title'),
        message: t('permissions.bluetooth.reason'),
      }
    : {
        icon,
        title: t(`shots.problems.${problem}.title`),
        message: t(`shots.problems.${problem}.message`),
      };
}

export function describeStatus(status: MonitorStatus): {
  label: string;
  tone: Extract<Tone, 'success' | 'warning' | 'info' | 'muted'>;
} {
  switch (status.phase) {
    case 'connected':
      return status.fault
        ? {label: t('shots.status.fault'), tone: 'warning'}
        : {
            label: t(`shots.status.${status.activity}`),
            tone: status.activity === 'ready' ? 'success' : 'info',
          };
    case 'connecting':
    case 'reconnecting':
      return {label: t(`shots.status.${status.phase}`), tone: 'info'};
    default:
      return {label: t('shots.status.disconnected'), tone: 'muted'};
  }
}
