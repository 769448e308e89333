import type {
  MonitorActivity,
  MonitorFault,
  MonitorParams,
  ShotMeasurements,
} from 'features/shots/types';
import type {Unsubscribe} from 'services/subscription';

export type MonitorDevice = {id: string; name: string};

export type AdapterFailure =
  'bluetoothOff' | 'permissionDenied' | 'unsupported';

export type ScanFailure = AdapterFailure | 'scanFailed';

/** `unreachable` is a first attempt that failed. `connectionLost` follows the last reconnect attempt. */
export type ConnectionFailure =
  | AdapterFailure
  | 'unreachable'
  | 'connectionLost'
  | 'needsBonding'
  | 'inUse'
  | 'refused';

export type MonitorHealth = {
  activity: MonitorActivity;
  fault: MonitorFault | null;
  batteryPercent: number | null;
};

export type MonitorStatus =
  | {phase: 'idle' | 'connecting' | 'reconnecting'}
  | ({phase: 'connected'} & MonitorHealth)
  | {phase: 'failed'; failure: ConnectionFailure};

/** One launch monitor at a time. Only `scan` and `pair` can show the permission dialog. */
export type MonitorLink = {
  /** Reports each monitor once, until the scan times out or `signal` aborts. Resolves to null unless it failed. */
  scan(
    onDevice: (device: MonitorDevice) => void,
    signal: AbortSignal,
  ): Promise<ScanFailure | null>;
  /** Resolves to whether it connected; the status holds the failure. A dropped connection is reopened. */
  pair(deviceId: string): Promise<boolean>;
  disconnect(): void;
  /** Applies to the current connection and to each later one. */
  setParams(params: MonitorParams): void;
  /** Reports each shot once. */
  onShot(listener: (measurements: ShotMeasurements) => void): Unsubscribe;
  getStatus(): MonitorStatus;
  onStatusChange(listener: (status: MonitorStatus) => void): Unsubscribe;
  onBluetoothOn(listener: () => void): Unsubscribe;
};
