import type {
  BluetoothDevice,
  BluetoothTransport,
} from 'services/bluetooth/BluetoothTransport';
import {ADAPTER_FAILURES, findAdapterFailure} from '../adapterFailure';
import {createTask} from '../createTask';
import type {MonitorDevice, ScanFailure} from '../MonitorLink';
import {R10_NAME, R10_SERVICE_UUID} from './characteristics';

export const SCAN_DURATION_MS = 10_000;

/** Matches by name, because the advertised services are not documented. */
export async function scanForR10(
  transport: BluetoothTransport,
  onDevice: (device: MonitorDevice) => void,
  signal: AbortSignal,
): Promise<ScanFailure | null> {
  const adapterFailure = await findAdapterFailure(transport);
  if (adapterFailure || signal.aborted) {
    return adapterFailure;
  }

  const scan = createTask<ScanFailure | null>(signal, null);
  const reportedIds = new Set<string>();
  function reportDevice(device: BluetoothDevice): void {
    if (
      !scan.isFinished() &&
      device.name.startsWith(R10_NAME) &&
      !reportedIds.has(device.id)
    ) {
      reportedIds.add(device.id);
      onDevice(device);
    }
  }
  const failScan = () => scan.finish('scanFailed');

  scan.finishAfter(SCAN_DURATION_MS, null);
  scan.addCleanup(
    transport.onAdapterStateChange(state => {
      if (state !== 'on') {
        scan.finish(ADAPTER_FAILURES[state]);
      }
    }),
  );
  scan.addCleanup(transport.startScan(reportDevice, failScan));
  transport
    .listConnectedDevices(R10_SERVICE_UUID)
    .then(devices => devices.forEach(reportDevice), failScan);
  return scan.result;
}
