import {createMutex} from 'features/async/createMutex';
import {
  createR10Protocol,
  type R10Protocol,
} from 'features/r10/createR10Protocol';
import type {IsNewShot} from 'features/r10/createShotFilter';
import {REGISTRATION_PACKET} from 'features/r10/handshake';
import type {ShotMeasurements} from 'features/shots/types';
import type {BluetoothTransport} from 'services/bluetooth/BluetoothTransport';
import {ADAPTER_FAILURES, findAdapterFailure} from '../adapterFailure';
import {createTask} from '../createTask';
import type {ConnectionFailure, MonitorHealth} from '../MonitorLink';
import {
  BATTERY_CHARACTERISTIC,
  CONTROL_CHARACTERISTIC,
  DATA_CHARACTERISTIC,
} from './characteristics';

export const CONNECT_TIMEOUT_MS = 10_000;
/** Long enough to answer the system's bonding dialog. */
export const HANDSHAKE_TIMEOUT_MS = 30_000;

type Options = {
  transport: BluetoothTransport;
  deviceId: string;
  signal: AbortSignal;
  isNewShot: IsNewShot;
  onOpen(protocol: R10Protocol): void;
  /** Called only after `onOpen`. */
  onHealth(health: MonitorHealth): void;
  onShot(measurements: ShotMeasurements): void;
};

/** Opens one connection. Resolves to the reason why it ended, once it is closed. */
export async function runR10Connection(
  options: Options,
): Promise<ConnectionFailure> {
  const {transport, deviceId, signal} = options;
  const adapterFailure = await findAdapterFailure(transport);
  if (adapterFailure || signal.aborted) {
    return adapterFailure ?? 'unreachable';
  }

  const connection = createTask<ConnectionFailure>(signal, 'unreachable');
  const dropConnection = () => connection.finish('unreachable');
  const runWrite = createMutex();
  let cancelTimeout = connection.finishAfter(CONNECT_TIMEOUT_MS, 'unreachable');
  let health: MonitorHealth = {
    activity: 'busy',
    fault: null,
    batteryPercent: null,
  };
  let isOpen = false;

  function updateHealth(changes: Partial<MonitorHealth>): void {
    health = {...health, ...changes};
    if (isOpen && !connection.isFinished()) {
      options.onHealth(health);
    }
  }

  function updateBattery([percent]: Uint8Array): void {
    updateHealth({batteryPercent: percent <= 100 ? percent : null});
  }

  /** The monitor works without a battery level. */
  function ignoreBatteryError(): void {}

  const protocol = createR10Protocol({
    sendPacket(packet) {
      runWrite(async () => {
        if (!connection.isFinished()) {
          await transport.writeWithoutResponse(
            deviceId,
            DATA_CHARACTERISTIC,
            packet,
          );
        }
      }).catch(dropConnection);
    },
    isNewShot: options.isNewShot,
    onRefused: connection.finish,
    onSubscribed() {
      cancelTimeout();
      isOpen = true;
      updateHealth({});
      options.onOpen(protocol);
    },
    onCondition: updateHealth,
    onShot: options.onShot,
  });

  async function startHandshake(): Promise<void> {
    await transport.connect(deviceId);
    if (connection.isFinished()) {
      return;
    }
    cancelTimeout();
    cancelTimeout = connection.finishAfter(HANDSHAKE_TIMEOUT_MS, 'unreachable');
    const receivePacket = (packet: Uint8Array) =>
      protocol.receivePacket(packet, Date.now());
    connection.addCleanup(transport.onDisconnect(deviceId, dropConnection));
    connection.addCleanup(
      transport.subscribe(
        deviceId,
        CONTROL_CHARACTERISTIC,
        receivePacket,
        dropConnection,
      ),
    );
    connection.addCleanup(
      transport.subscribe(
        deviceId,
        BATTERY_CHARACTERISTIC,
        updateBattery,
        ignoreBatteryError,
      ),
    );
    // Nothing confirms a subscription. This round trip lets it take effect before the registration reply.
    await transport
      .read(deviceId, BATTERY_CHARACTERISTIC)
      .then(updateBattery, ignoreBatteryError);
    if (!connection.isFinished()) {
      await transport.writeWithResponse(
        deviceId,
        CONTROL_CHARACTERISTIC,
        REGISTRATION_PACKET,
      );
    }
  }

  connection.addCleanup(
    transport.onAdapterStateChange(state => {
      const failure = ADAPTER_FAILURES[state];
      if (failure) {
        connection.finish(failure);
      }
    }),
  );
  startHandshake().catch(dropConnection);
  const failure = await connection.result;
  await transport.disconnect(deviceId);
  return failure;
}
