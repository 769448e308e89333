import {fromByteArray, toByteArray} from 'base64-js';
import {createEmitter} from 'features/async/createEmitter';
import type {BleManager, Device, State} from 'react-native-ble-plx';
import type {
  AdapterState,
  BluetoothDevice,
  BluetoothTransport,
} from './BluetoothTransport';

export type BleLibrary = Pick<
  BleManager,
  | 'cancelDeviceConnection'
  | 'connectedDevices'
  | 'connectToDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'onDeviceDisconnected'
  | 'onStateChange'
  | 'readCharacteristicForDevice'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'writeCharacteristicWithoutResponseForDevice'
  | 'writeCharacteristicWithResponseForDevice'
>;

/** `Unknown` and `Resetting` are transient: another state follows. */
const ADAPTER_STATES: Record<`${State}`, AdapterState | null> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
  Unknown: null,
  Resetting: null,
};

function toNamedDevices(devices: Device[]): BluetoothDevice[] {
  return devices.flatMap(({id, localName, name}) => {
    const displayName = localName ?? name;
    return displayName ? [{id, name: displayName}] : [];
  });
}

function ignoreError(): void {}

/** iOS asks for the Bluetooth permission when the manager is created, so `createManager` runs on first use. */
export function createBlePlxTransport(
  createManager: () => BleLibrary,
): BluetoothTransport {
  const adapterStates = createEmitter<AdapterState>();
  let manager: BleLibrary | undefined;
  let adapterState: AdapterState | null = null;

  function getManager(): BleLibrary {
    if (!manager) {
      manager = createManager();
      manager.onStateChange(state => {
        adapterState = ADAPTER_STATES[state];
        if (adapterState) {
          adapterStates.emit(adapterState);
        }
      }, true);
    }
    return manager;
  }

  return {
    async getAdapterState() {
      getManager();
      return adapterState ?? adapterStates.waitForNext();
    },
    onAdapterStateChange: adapterStates.subscribe,
    async listConnectedDevices(serviceUuid) {
      return toNamedDevices(await getManager().connectedDevices([serviceUuid]));
    },
    startScan(onDevice, onError) {
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            toNamedDevices([device]).forEach(namedDevice =>
              onDevice(namedDevice),
            );
          }
        })
        .catch(onError);
      return () => {
        getManager().stopDeviceScan().catch(ignoreError);
      };
    },
    async connect(deviceId) {
      await getManager().connectToDevice(deviceId);
      await getManager().discoverAllServicesAndCharacteristicsForDevice(
        deviceId,
      );
    },
    async disconnect(deviceId) {
      // Rejects if the device is not connected.
      await getManager().cancelDeviceConnection(deviceId).catch(ignoreError);
    },
    onDisconnect(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, () =>
        listener(),
      );
      return () => subscription.remove();
    },
    async read(deviceId, {serviceUuid, uuid}) {
      const {value} = await getManager().readCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
      );
      return toByteArray(value ?? '');
    },
    async writeWithResponse(deviceId, {serviceUuid, uuid}, bytes) {
      await getManager().writeCharacteristicWithResponseForDevice(
        deviceId,
        serviceUuid,
        uuid,
        fromByteArray(bytes),
      );
    },
    async writeWithoutResponse(deviceId, {serviceUuid, uuid}, bytes) {
      await getManager().writeCharacteristicWithoutResponseForDevice(
        deviceId,
        serviceUuid,
        uuid,
        fromByteArray(bytes),
      );
    },
    subscribe(deviceId, {serviceUuid, uuid}, onValue, onError) {
      let isRemoved = false;
      const subscription = getManager().monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // After `remove`, the library still calls this listener, with an OperationCancelled error.
          if (isRemoved) {
            return;
          }
          if (error) {
            onError(error);
          } else if (characteristic?.value) {
            onValue(toByteArray(characteristic.value));
          }
        },
      );
      return () => {
        isRemoved = true;
        subscription.remove();
      };
    },
  };
}
