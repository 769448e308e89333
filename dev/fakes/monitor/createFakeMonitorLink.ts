import {createR10Link} from 'services/monitor-link/r10/createR10Link';
import {createFakeBluetooth} from './createFakeBluetooth';
import {createFakeR10} from './createFakeR10';

/** The app's own MonitorLink, over a simulated adapter and device. */
export function createFakeMonitorLink() {
  const monitor = createFakeR10();
  const {transport, radio} = createFakeBluetooth(monitor);
  return {monitorLink: createR10Link(transport), monitor, radio};
}
