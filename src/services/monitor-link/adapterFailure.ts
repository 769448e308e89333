import type {
  AdapterState,
  BluetoothTransport,
} from 'services/bluetooth/BluetoothTransport';
import type {AdapterFailure} from './MonitorLink';

export const ADAPTER_FAILURES: Record<AdapterState, AdapterFailure | null> = {
  on: null,
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
};

export async function findAdapterFailure(
  transport: BluetoothTransport,
): Promise<AdapterFailure | null> {
  return ADAPTER_FAILURES[await transport.getAdapterState()];
}
