import {
  createRegisteredProtocol,
  encodeDeviceEvent,
  encodeDeviceMessage,
} from '../../../dev/fakes/monitor/createRegisteredProtocol';
import {createFrameDecoder, encodeFrame, type Frame} from './frames';
import {FrameType, readMessageFrame} from './frameTypes';
import type {R10Event} from './messages';
import {DeviceState, FaultCause, ShotKind, WakeStatus} from './schema';

function setUpProtocol() {
  const decodeFrames = createFrameDecoder(1);
  const sentFrames: Frame[] = [];
  const host = {
    onShot: jest.fn(),
    onCondition: jest.fn(),
    onRefused: jest.fn(),
  };
  const receivePackets = createRegisteredProtocol({
    ...host,
    sendPacket: packet => sentFrames.push(...decodeFrames(packet)),
  });
  return {
    ...host,
    receivePackets,
    receiveFrame: (type: number, bytes: number[] = []) =>
      receivePackets(encodeFrame({type, payload: Uint8Array.from(bytes)}, 1)),
    receiveEvent: (event: R10Event, nowMs = 0) =>
      receivePackets(encodeDeviceEvent(event), nowMs),
    listSentFrames: () =>
      sentFrames.map(
        ({type, payload}) => `${type} ${Buffer.from(payload).toString('hex')}`,
      ),
    listSentRequests: () =>
      sentFrames
        .filter(({type}) => type === FrameType.request)
        .map(readMessageFrame),
  };
}

describe('the handshake', () => {
  it('answers the device information with the host information', () => {
    const {receiveFrame, listSentFrames} = setUpProtocol();

    receiveFrame(5024);

    expect(listSentFrames()).toEqual([
      expect.stringMatching(/^5000 a013009600ffffffffffff6400ffff0b.+01$/),
    ]);
  });

  it('acknowledges an optional frame with one zero byte', () => {
    const {receiveFrame, listSentFrames} = setUpProtocol();

    receiveFrame(5011);

    expect(listSentFrames()).toEqual(['5000 93130000']);
  });

  it('acknowledges the capabilities and sends its own', () => {
    const {receiveFrame, listSentFrames} = setUpProtocol();

    receiveFrame(5050);

    expect(listSentFrames()).toEqual(['5000 ba1300', '5050 0400000040']);
  });

  it('subscribes once its capabilities are acknowledged', () => {
    const {receiveFrame, listSentRequests} = setUpProtocol();

    receiveFrame(5000, [0xba, 0x13, 0]);

    expect(listSentRequests()).toEqual([
      {alerts: {subscribe: {topic: {id: 8}}}},
    ]);
  });

  it('reports a rejected subscription', () => {
    const {receivePackets, onRefused} = setUpProtocol();

    receivePackets(
      encodeDeviceMessage({alerts: {subscribeReply: {result: {status: 1}}}}),
    );

    expect(onRefused).toHaveBeenCalledWith('refused');
  });
});

describe('the device state', () => {
  it('is ready after an "already awake" reply, which no event follows', () => {
    const {receivePackets, onCondition} = setUpProtocol();

    receivePackets(
      encodeDeviceMessage({
        control: {wakeReply: {status: WakeStatus.alreadyAwake}},
      }),
    );

    expect(onCondition).toHaveBeenLastCalledWith({
      activity: 'ready',
      fault: null,
    });
  });

  it('triggers a wake request on standby', () => {
    const {receiveEvent, listSentRequests} = setUpProtocol();

    receiveEvent({state: {status: DeviceState.standby}});

    expect(listSentRequests()).toEqual([{control: {wake: {}}}]);
  });

  it('keeps the cause of a fault through a later error state', () => {
    const {receiveEvent, onCondition} = setUpProtocol();

    receiveEvent({fault: {cause: FaultCause.overheated}});
    receiveEvent({state: {status: DeviceState.error}});

    expect(onCondition).toHaveBeenLastCalledWith({
      activity: 'busy',
      fault: 'overheated',
    });
  });

  it('clears a fault when the device is ready again', () => {
    const {receiveEvent, onCondition} = setUpProtocol();

    receiveEvent({fault: {cause: FaultCause.tilted}});
    receiveEvent({state: {status: DeviceState.ready}});

    expect(onCondition).toHaveBeenLastCalledWith({
      activity: 'ready',
      fault: null,
    });
  });
});

describe('a shot', () => {
  const shot = {id: 1, ball: {speedMps: 50}};
  const otherShotWithSameId = {id: 1, ball: {speedMps: 60}};

  it('is acknowledged each time it arrives', () => {
    const {receiveEvent, listSentFrames} = setUpProtocol();

    receiveEvent({shot});
    receiveEvent({shot});

    expect(listSentFrames()).toEqual(['5000 b31300', '5000 b31300']);
  });

  it.each([
    {
      name: 'identical, an hour later',
      second: shot,
      nowMs: 3_600_000,
      expectedCount: 1,
    },
    {
      name: 'different, within 60 s',
      second: otherShotWithSameId,
      nowMs: 59_000,
      expectedCount: 1,
    },
    {
      name: 'different, after 60 s',
      second: otherShotWithSameId,
      nowMs: 61_000,
      expectedCount: 2,
    },
  ])(
    'with a known ID gives $expectedCount in total if it is $name',
    ({second, nowMs, expectedCount}) => {
      const {receiveEvent, onShot} = setUpProtocol();

      receiveEvent({shot}, 0);
      receiveEvent({shot: second}, nowMs);

      expect(onShot).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('is ignored if it is a practice swing', () => {
    const {receiveEvent, onShot} = setUpProtocol();

    receiveEvent({
      shot: {id: 1, kind: ShotKind.practiceSwing, club: {speedMps: 40}},
    });

    expect(onShot).not.toHaveBeenCalled();
  });

  it('keeps a measured 0', () => {
    const {receiveEvent, onShot} = setUpProtocol();

    receiveEvent({shot: {id: 1, ball: {speedMps: 50, spinAxisDeg: 0}}});

    expect(onShot).toHaveBeenCalledWith(
      expect.objectContaining({spinAxisDeg: 0}),
    );
  });

  it('has null for an impossible value', () => {
    const {receiveEvent, onShot} = setUpProtocol();

    receiveEvent({
      shot: {
        id: 1,
        ball: {speedMps: 50, spinRpm: NaN, launchAngleDeg: Infinity},
        club: {speedMps: 0},
      },
    });

    expect(onShot).toHaveBeenCalledWith(
      expect.objectContaining({
        spinRpm: null,
        launchAngleDeg: null,
        clubSpeedMps: null,
      }),
    );
  });
});
