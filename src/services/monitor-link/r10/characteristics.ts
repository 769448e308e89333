import type {Characteristic} from 'services/bluetooth/BluetoothTransport';

export const R10_NAME = 'Approach R10';

export const R10_SERVICE_UUID = '6a4e2800-667b-11e3-949a-0800200c9a66';

/** Takes the registration request, and notifies all input. */
export const CONTROL_CHARACTERISTIC: Characteristic = {
  serviceUuid: R10_SERVICE_UUID,
  uuid: '6a4e2810-667b-11e3-949a-0800200c9a66',
};

export const DATA_CHARACTERISTIC: Characteristic = {
  serviceUuid: R10_SERVICE_UUID,
  uuid: '6a4e2820-667b-11e3-949a-0800200c9a66',
};

export const BATTERY_CHARACTERISTIC: Characteristic = {
  serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
  uuid: '00002a19-0000-1000-8000-00805f9b34fb',
};
