import type {Unsubscribe} from 'services/subscription';

export type AdapterState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export type BluetoothDevice = {id: string; name: string};

export type Characteristic = {serviceUuid: string; uuid: string};

/** The central role of Bluetooth Low Energy. */
export type BluetoothTransport = {
  /** The first call can show the system's permission dialog. */
  getAdapterState(): Promise<AdapterState>;
  /** Shows no dialog, and is silent until another method has been called. */
  onAdapterStateChange(listener: (state: AdapterState) => void): Unsubscribe;
  /** Devices that the system has already connected, which do not advertise. */
  listConnectedDevices(serviceUuid: string): Promise<BluetoothDevice[]>;
  /** Reports each named device, possibly more than once. One scan runs at a time. */
  startScan(
    onDevice: (device: BluetoothDevice) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Also discovers the characteristics. `disconnect` cancels it. */
  connect(deviceId: string): Promise<void>;
  /** Never rejects. */
  disconnect(deviceId: string): Promise<void>;
  onDisconnect(deviceId: string, listener: () => void): Unsubscribe;
  read(deviceId: string, characteristic: Characteristic): Promise<Uint8Array>;
  writeWithResponse(
    deviceId: string,
    characteristic: Characteristic,
    bytes: Uint8Array,
  ): Promise<void>;
  writeWithoutResponse(
    deviceId: string,
    characteristic: Characteristic,
    bytes: Uint8Array,
  ): Promise<void>;
  subscribe(
    deviceId: string,
    characteristic: Characteristic,
    onValue: (bytes: Uint8Array) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
};
