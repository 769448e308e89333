import {DEFAULT_MONITOR_PARAMS} from 'features/shots/monitorParams';
import type {BluetoothTransport} from 'services/bluetooth/BluetoothTransport';
import {
  createFakeBluetooth,
  FAKE_R10_DEVICE,
} from '../../../../dev/fakes/monitor/createFakeBluetooth';
import {createFakeR10} from '../../../../dev/fakes/monitor/createFakeR10';
import {createR10Link} from './createR10Link';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);
const neverSettle = () => new Promise<never>(() => {});

function setUpLink(transportOverrides: Partial<BluetoothTransport> = {}) {
  const monitor = createFakeR10();
  const {transport, radio} = createFakeBluetooth(monitor);
  const link = createR10Link({...transport, ...transportOverrides});
  const onShot = jest.fn();
  link.onShot(onShot);

  async function pair(): Promise<boolean> {
    const result = link.pair(FAKE_R10_DEVICE.id);
    await advanceTime(60_000);
    return result;
  }

  async function scan() {
    const onDevice = jest.fn();
    const result = link.scan(onDevice, new AbortController().signal);
    await advanceTime(10_000);
    return {failure: await result, devices: onDevice.mock.calls.flat()};
  }

  return {link, monitor, radio, onShot, pair, scan};
}

describe('scan', () => {
  it('reports the monitor once, and no other device', async () => {
    expect(await setUpLink().scan()).toEqual({
      failure: null,
      devices: [FAKE_R10_DEVICE],
    });
  });

  it('reports a monitor that the system has already connected', async () => {
    const {radio, scan} = setUpLink({
      listConnectedDevices: async () => [FAKE_R10_DEVICE],
    });
    radio.setInRange(false);

    expect((await scan()).devices).toEqual([FAKE_R10_DEVICE]);
  });

  it.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'permissionDenied'],
    ['unsupported', 'unsupported'],
  ] as const)('with the adapter %s fails with %s', async (state, failure) => {
    const {radio, scan} = setUpLink();
    radio.setAdapterState(state);

    expect(await scan()).toEqual({failure, devices: []});
  });

  it('stops the radio when it is aborted', async () => {
    const stopScan = jest.fn();
    const {link} = setUpLink({startScan: () => stopScan});
    const controller = new AbortController();
    link.scan(() => {}, controller.signal);
    await advanceTime(100);

    controller.abort();

    expect(stopScan).toHaveBeenCalledTimes(1);
  });
});

describe('pair', () => {
  it('wakes the monitor and reads its battery', async () => {
    const {link, pair} = setUpLink();

    expect(await pair()).toBe(true);
    expect(link.getStatus()).toEqual({
      phase: 'connected',
      activity: 'ready',
      fault: null,
      batteryPercent: 82,
    });
  });

  it('connects to a monitor without a battery service', async () => {
    const {link, pair} = setUpLink({
      read: () => Promise.reject(new Error('Characteristic not found')),
    });

    await pair();

    expect(link.getStatus()).toMatchObject({
      phase: 'connected',
      batteryPercent: null,
    });
  });

  it.each([
    ['authenticationPending', 'needsBonding'],
    ['inUse', 'inUse'],
  ] as const)(
    'after the registration status %s fails with %s',
    async (status, failure) => {
      const {link, monitor, pair} = setUpLink();
      monitor.setRegistrationStatus(status);

      expect(await pair()).toBe(false);
      expect(link.getStatus()).toEqual({phase: 'failed', failure});
    },
  );

  it('times out if the connection never opens', async () => {
    const {link, pair} = setUpLink({connect: neverSettle});

    await pair();

    expect(link.getStatus()).toEqual({phase: 'failed', failure: 'unreachable'});
  });

  it('closes the connection if the handshake times out', async () => {
    const {radio, pair} = setUpLink({writeWithResponse: async () => {}});

    await pair();

    expect(radio.isConnected()).toBe(false);
  });

  it('replaces an open connection, so that a shot arrives once', async () => {
    const {monitor, onShot, pair} = setUpLink();
    await pair();
    await pair();

    monitor.hitShot('driver');

    expect(onShot).toHaveBeenCalledTimes(1);
  });
});

describe('a connected monitor', () => {
  it('reports a new battery level', async () => {
    const {link, radio, pair} = setUpLink();
    await pair();

    radio.setBatteryPercent(9);

    expect(link.getStatus()).toMatchObject({batteryPercent: 9});
  });

  it('is woken from standby', async () => {
    const {link, monitor, pair} = setUpLink();
    await pair();

    monitor.enterStandby();
    await advanceTime(100);

    expect(link.getStatus()).toMatchObject({activity: 'ready'});
  });

  it('receives the air on connecting and on each change, and nothing for a club', async () => {
    const {link, monitor, pair} = setUpLink();
    link.setParams({...DEFAULT_MONITOR_PARAMS, altitudeM: 1609});
    await pair();

    link.setParams({
      ...DEFAULT_MONITOR_PARAMS,
      altitudeM: 1609,
      club: 'driver',
    });
    link.setParams({...DEFAULT_MONITOR_PARAMS, mode: 'indoor'});
    await advanceTime(100);

    expect(monitor.environments).toEqual([
      {
        altitudeM: 1609,
        temperatureC: 25,
        densityKgPerM3: expect.closeTo(0.9748, 4),
      },
      {
        altitudeM: 0,
        temperatureC: 20,
        densityKgPerM3: expect.closeTo(1.2041, 4),
      },
    ]);
  });
});

describe('a dropped connection', () => {
  it('is reopened each time', async () => {
    const {monitor, radio, onShot, pair} = setUpLink();
    await pair();

    for (let dropCount = 0; dropCount < 5; dropCount += 1) {
      radio.dropConnection();
      await advanceTime(2000);
      monitor.hitShot('driver');
    }

    expect(onShot).toHaveBeenCalledTimes(5);
  });

  it('does not repeat the last shot after it reopens', async () => {
    const {monitor, radio, onShot, pair} = setUpLink();
    await pair();
    monitor.hitShot('driver');

    radio.dropConnection();
    await advanceTime(120_000);
    monitor.repeatLastShot();

    expect(onShot).toHaveBeenCalledTimes(1);
  });

  it('is reported as lost after three attempts', async () => {
    const {link, radio, pair} = setUpLink();
    await pair();
    const onStatus = jest.fn();
    link.onStatusChange(onStatus);

    radio.setInRange(false);
    await advanceTime(60_000);

    expect(onStatus.mock.calls.flat()).toEqual([
      ...Array(3).fill({phase: 'reconnecting'}),
      {phase: 'failed', failure: 'connectionLost'},
    ]);
  });

  it('names Bluetooth as the cause when it was switched off', async () => {
    const {link, radio, pair} = setUpLink();
    await pair();

    radio.setAdapterState('off');
    await advanceTime(100);

    expect(link.getStatus()).toEqual({
      phase: 'failed',
      failure: 'bluetoothOff',
    });
  });

  it('stays closed after disconnect', async () => {
    const {link, radio, pair} = setUpLink();
    await pair();
    radio.dropConnection();
    await advanceTime(100);

    link.disconnect();
    await advanceTime(60_000);

    expect([link.getStatus(), radio.isConnected()]).toEqual([
      {phase: 'idle'},
      false,
    ]);
  });
});
