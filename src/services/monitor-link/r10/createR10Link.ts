import {createEmitter} from 'features/async/createEmitter';
import {createMutex} from 'features/async/createMutex';
import {sleep} from 'features/async/sleep';
import type {R10Protocol} from 'features/r10/createR10Protocol';
import {createShotFilter} from 'features/r10/createShotFilter';
import {getAir, type Air} from 'features/shots/air';
import type {ShotMeasurements} from 'features/shots/types';
import type {BluetoothTransport} from 'services/bluetooth/BluetoothTransport';
import type {
  ConnectionFailure,
  MonitorLink,
  MonitorStatus,
} from '../MonitorLink';
import {runR10Connection} from './runR10Connection';
import {scanForR10} from './scanForR10';

const RECONNECT_DELAYS_MS = [1000, 2000, 4000];

/** The monitor can hold a dropped connection's registration for a while. */
function isTransient(failure: ConnectionFailure): boolean {
  return failure === 'unreachable' || failure === 'inUse';
}

/** The Garmin Approach R10. */
export function createR10Link(transport: BluetoothTransport): MonitorLink {
  const shots = createEmitter<ShotMeasurements>();
  const statuses = createEmitter<MonitorStatus>();
  // Outlives a connection, because the device repeats a shot after a reconnect.
  const isNewShot = createShotFilter();
  // A connection must be closed before the next one to the same device opens.
  const runExclusive = createMutex();
  let status: MonitorStatus = {phase: 'idle'};
  let pairing = new AbortController();
  let openProtocol: R10Protocol | null = null;
  let air: Air | null = null;

  function setStatus(nextStatus: MonitorStatus): void {
    status = nextStatus;
    statuses.emit(status);
  }

  function sendEnvironment(): void {
    if (air) {
      openProtocol?.sendEnvironment(air);
    }
  }

  function runConnection(
    deviceId: string,
    signal: AbortSignal,
    onOpen: () => void,
  ): Promise<ConnectionFailure> {
    return runExclusive(async () => {
      const failure = await runR10Connection({
        transport,
        deviceId,
        signal,
        isNewShot,
        onOpen(protocol) {
          openProtocol = protocol;
          sendEnvironment();
          onOpen();
        },
        onHealth: health => setStatus({phase: 'connected', ...health}),
        onShot: shots.emit,
      });
      openProtocol = null;
      return failure;
    });
  }

  /** Resolves when the link has given up, or `signal` has aborted. */
  async function maintainConnection(
    deviceId: string,
    signal: AbortSignal,
    onOpen: () => void,
  ): Promise<void> {
    let hasOpened = false;
    let retryCount = 0;
    while (!signal.aborted) {
      const failure = await runConnection(deviceId, signal, () => {
        hasOpened = true;
        retryCount = 0;
        onOpen();
      });
      if (signal.aborted) {
        return;
      }
      if (!hasOpened || !isTransient(failure)) {
        return setStatus({phase: 'failed', failure});
      }
      if (retryCount === RECONNECT_DELAYS_MS.length) {
        return setStatus({phase: 'failed', failure: 'connectionLost'});
      }
      setStatus({phase: 'reconnecting'});
      await sleep(RECONNECT_DELAYS_MS[retryCount]);
      retryCount += 1;
    }
  }

  return {
    scan: (onDevice, signal) => scanForR10(transport, onDevice, signal),
    pair(deviceId) {
      pairing.abort();
      pairing = new AbortController();
      const {signal} = pairing;
      setStatus({phase: 'connecting'});
      return new Promise((resolve, reject) => {
        maintainConnection(deviceId, signal, () => resolve(true)).then(
          () => resolve(false),
          reject,
        );
      });
    },
    disconnect() {
      pairing.abort();
      setStatus({phase: 'idle'});
    },
    setParams(params) {
      const nextAir = getAir(params);
      if (nextAir.densityKgPerM3 !== air?.densityKgPerM3) {
        air = nextAir;
        sendEnvironment();
      }
    },
    onShot: shots.subscribe,
    getStatus: () => status,
    onStatusChange: statuses.subscribe,
    onBluetoothOn: listener =>
      transport.onAdapterStateChange(state => {
        if (state === 'on') {
          listener();
        }
      }),
  };
}
