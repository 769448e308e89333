import type {
  BleError,
  Characteristic,
  Device,
  State,
} from 'react-native-ble-plx';
import {createBlePlxTransport, type BleLibrary} from './createBlePlxTransport';

const CHARACTERISTIC = {serviceUuid: 'service', uuid: 'characteristic'};
const BLE_ERROR = new Error('Operation was cancelled') as BleError;

type MockedLibrary = {
  [Name in keyof BleLibrary]: jest.Mock<
    ReturnType<BleLibrary[Name]>,
    Parameters<BleLibrary[Name]>
  >;
};

function setUpTransport() {
  const subscription = {remove: jest.fn()};
  const library: MockedLibrary = {
    cancelDeviceConnection: jest.fn(),
    connectedDevices: jest.fn(),
    connectToDevice: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
    monitorCharacteristicForDevice: jest.fn().mockReturnValue(subscription),
    onDeviceDisconnected: jest.fn().mockReturnValue(subscription),
    onStateChange: jest.fn().mockReturnValue(subscription),
    readCharacteristicForDevice: jest.fn(),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    writeCharacteristicWithoutResponseForDevice: jest.fn(),
    writeCharacteristicWithResponseForDevice: jest.fn(),
  };
  const createManager = jest.fn(() => library);
  const emitState = (state: `${State}`) =>
    library.onStateChange.mock.calls[0][0](state as State);
  return {
    library,
    createManager,
    emitState,
    transport: createBlePlxTransport(createManager),
  };
}

it('creates no manager for a state listener', () => {
  const {transport, createManager} = setUpTransport();

  transport.onAdapterStateChange(() => {});

  expect(createManager).not.toHaveBeenCalled();
});

it('creates one manager for all calls', async () => {
  const {transport, createManager} = setUpTransport();

  await transport.connect('device');

  expect(createManager).toHaveBeenCalledTimes(1);
});

it('waits through the Unknown state that a new iOS manager starts in', async () => {
  const {transport, emitState} = setUpTransport();

  const state = transport.getAdapterState();
  emitState('Unknown');
  emitState('PoweredOff');

  expect(await state).toBe('off');
});

it('reports scanned devices by their advertised name, and skips unnamed ones', () => {
  const {transport, library} = setUpTransport();
  const onDevice = jest.fn();
  transport.startScan(onDevice, () => {});
  const [, , emitScanResult] = library.startDeviceScan.mock.calls[0];

  emitScanResult(null, {id: 'a', name: null, localName: null} as Device);
  emitScanResult(null, {
    id: 'b',
    name: 'Cached',
    localName: 'Approach R10',
  } as Device);

  expect(onDevice.mock.calls).toEqual([[{id: 'b', name: 'Approach R10'}]]);
});

it('reports a scan that cannot start', async () => {
  const {transport, library} = setUpTransport();
  library.startDeviceScan.mockRejectedValue(BLE_ERROR);

  const error = await new Promise(resolve =>
    transport.startScan(() => {}, resolve),
  );

  expect(error).toBe(BLE_ERROR);
});

it('discovers the characteristics when it connects', async () => {
  const {transport, library} = setUpTransport();

  await transport.connect('device');

  expect(
    library.discoverAllServicesAndCharacteristicsForDevice,
  ).toHaveBeenCalledWith('device');
});

it('resolves when it disconnects a device that is not connected', async () => {
  const {transport, library} = setUpTransport();
  library.cancelDeviceConnection.mockRejectedValue(BLE_ERROR);

  await expect(transport.disconnect('device')).resolves.toBeUndefined();
});

it('writes only the bytes of a view, as base64', async () => {
  const {transport, library} = setUpTransport();

  await transport.writeWithoutResponse(
    'device',
    CHARACTERISTIC,
    Uint8Array.of(9, 1, 0, 255).subarray(1),
  );

  expect(
    library.writeCharacteristicWithoutResponseForDevice,
  ).toHaveBeenCalledWith('device', 'service', 'characteristic', 'AQD/');
});

it('decodes a notification from base64', () => {
  const {transport, library} = setUpTransport();
  const onValue = jest.fn();
  transport.subscribe('device', CHARACTERISTIC, onValue, () => {});

  library.monitorCharacteristicForDevice.mock.calls[0][3](null, {
    value: 'AQD/',
  } as Characteristic);

  expect(onValue).toHaveBeenCalledWith(Uint8Array.of(1, 0, 255));
});

it('ignores the cancellation error that follows an unsubscribe', () => {
  const {transport, library} = setUpTransport();
  const onError = jest.fn();
  const unsubscribe = transport.subscribe(
    'device',
    CHARACTERISTIC,
    () => {},
    onError,
  );

  unsubscribe();
  library.monitorCharacteristicForDevice.mock.calls[0][3](BLE_ERROR, null);

  expect(onError).not.toHaveBeenCalled();
});
