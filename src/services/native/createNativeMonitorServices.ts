import {BleManager} from 'react-native-ble-plx';
import {createBlePlxTransport} from 'services/bluetooth/createBlePlxTransport';
import {createR10Link} from 'services/monitor-link/r10/createR10Link';
import type {MonitorServices} from 'services/monitorServices';

export function createNativeMonitorServices(): MonitorServices {
  return {
    monitorLink: createR10Link(createBlePlxTransport(() => new BleManager())),
  };
}
