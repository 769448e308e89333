import {createEmitter} from 'features/async/createEmitter';
import {sleep} from 'features/async/sleep';
import type {
  AdapterState,
  BluetoothTransport,
  Characteristic,
} from 'services/bluetooth/BluetoothTransport';
import {
  BATTERY_CHARACTERISTIC,
  CONTROL_CHARACTERISTIC,
  DATA_CHARACTERISTIC,
  R10_NAME,
} from 'services/monitor-link/r10/characteristics';
import type {FakeR10} from './createFakeR10';

export const FAKE_R10_DEVICE = {id: 'C4:7A:10:00:00:01', name: R10_NAME};

const OTHER_DEVICE = {id: '5E:11:00:00:00:02', name: 'Range speaker'};
const ADVERTISING_INTERVAL_MS = 400;
const CONNECT_DURATION_MS = 300;
const MAX_PACKET_LENGTH = 20;

/** A Bluetooth adapter with `monitor` and one unrelated device in range. */
export function createFakeBluetooth(monitor: FakeR10) {
  const adapterStates = createEmitter<AdapterState>();
  const disconnections = createEmitter();
  const batteryLevels = createEmitter<Uint8Array>();
  let adapterState: AdapterState = 'on';
  let isInRange = true;
  let isConnected = false;
  let batteryPercent = 82;

  function dropConnection(): void {
    if (isConnected) {
      isConnected = false;
      disconnections.emit();
    }
  }

  function checkAccess(
    actual: Characteristic,
    expected: Characteristic,
    byteCount = 0,
  ): void {
    if (
      !isConnected ||
      actual.uuid !== expected.uuid ||
      byteCount > MAX_PACKET_LENGTH
    ) {
      throw new Error(
        `Invalid access to ${actual.uuid}: isConnected ${isConnected}, byteCount ${byteCount}`,
      );
    }
  }

  const transport: BluetoothTransport = {
    getAdapterState: async () => adapterState,
    onAdapterStateChange: adapterStates.subscribe,
    listConnectedDevices: async () => (isConnected ? [FAKE_R10_DEVICE] : []),
    startScan(onDevice) {
      const timer = setInterval(() => {
        onDevice(OTHER_DEVICE);
        if (isInRange && !isConnected) {
          onDevice(FAKE_R10_DEVICE);
        }
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async connect(deviceId) {
      await sleep(CONNECT_DURATION_MS);
      if (
        deviceId !== FAKE_R10_DEVICE.id ||
        !isInRange ||
        adapterState !== 'on'
      ) {
        throw new Error(`Device ${deviceId} is unreachable`);
      }
      isConnected = true;
    },
    disconnect: async () => dropConnection(),
    onDisconnect: (_deviceId, listener) => disconnections.subscribe(listener),
    async read(_deviceId, characteristic) {
      checkAccess(characteristic, BATTERY_CHARACTERISTIC);
      return Uint8Array.of(batteryPercent);
    },
    async writeWithResponse(_deviceId, characteristic, bytes) {
      checkAccess(characteristic, CONTROL_CHARACTERISTIC, bytes.length);
      monitor.receiveRegistration(bytes);
    },
    async writeWithoutResponse(_deviceId, characteristic, bytes) {
      checkAccess(characteristic, DATA_CHARACTERISTIC, bytes.length);
      monitor.receivePacket(bytes);
    },
    subscribe: (_deviceId, {uuid}, onValue) =>
      uuid === BATTERY_CHARACTERISTIC.uuid
        ? batteryLevels.subscribe(onValue)
        : monitor.onPacket(onValue),
  };

  const radio = {
    isConnected: () => isConnected,
    dropConnection,
    setAdapterState(state: AdapterState) {
      adapterState = state;
      adapterStates.emit(state);
      if (state !== 'on') {
        dropConnection();
      }
    },
    setInRange(value: boolean) {
      isInRange = value;
      if (!isInRange) {
        dropConnection();
      }
    },
    setBatteryPercent(percent: number) {
      batteryPercent = percent;
      batteryLevels.emit(Uint8Array.of(percent));
    },
  };
  return {transport, radio};
}
