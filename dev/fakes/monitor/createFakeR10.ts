import {createEmitter} from 'features/async/createEmitter';
import {
  concatBytes,
  encodeUint16,
  encodeUint32,
  readUint16,
} from 'features/r10/bytes';
import {createFrameDecoder, encodeFrame, type Frame} from 'features/r10/frames';
import {
  createAckFrame,
  createMessageFrame,
  FrameType,
  isSuccessAck,
  readMessageFrame,
} from 'features/r10/frameTypes';
import {encodeAsciiString, RegistrationStatus} from 'features/r10/handshake';
import type {R10Event, R10Message, R10Shot} from 'features/r10/messages';
import {
  DeviceState,
  FaultCause,
  SHOT_TOPIC_ID,
  ShotKind,
  SUBSCRIBE_SUCCESS,
  WakeStatus,
} from 'features/r10/schema';
import type {Air} from 'features/shots/air';
import type {Club} from 'features/shots/clubs';
import {R10_NAME} from 'services/monitor-link/r10/characteristics';
import {createRealisticShot} from './realisticShots';

export const FAKE_R10_HANDLE = 1;

const DEVICE_INFO = concatBytes(
  encodeUint16(150),
  encodeUint16(3622),
  encodeUint32(3_400_000_001),
  encodeUint16(430),
  encodeUint16(512),
  ...[R10_NAME, R10_NAME, R10_NAME].map(encodeAsciiString),
);

export type FakeR10 = ReturnType<typeof createFakeR10>;

/** The device's side of the protocol: it takes and emits Bluetooth packets. */
export function createFakeR10() {
  const packets = createEmitter<Uint8Array>();
  const environments: Partial<Air>[] = [];
  let decodeFrames = createFrameDecoder(FAKE_R10_HANDLE);
  let registrationStatus: number = RegistrationStatus.success;
  let isSubscribed = false;
  let isAwake = false;
  let lastEventId = 0;
  let lastShot: R10Shot = {id: 0};

  function sendFrame(frame: Frame): void {
    encodeFrame(frame, FAKE_R10_HANDLE).forEach(packets.emit);
  }

  function sendEvent(event: R10Event): void {
    if (isSubscribed) {
      lastEventId += 1;
      const message = {alerts: {notification: {topicId: SHOT_TOPIC_ID, event}}};
      sendFrame(createMessageFrame(FrameType.request, lastEventId, message));
    }
  }

  const sendState = (status: number) => sendEvent({state: {status}});

  function handleRequest(frame: Frame): void {
    const {alerts, control} = readMessageFrame(frame) ?? {};
    const sendReply = (reply: R10Message) =>
      sendFrame(
        createMessageFrame(
          FrameType.response,
          readUint16(frame.payload, 0),
          reply,
        ),
      );
    sendFrame(createAckFrame(frame.type));
    if (alerts?.subscribe?.topic?.id === SHOT_TOPIC_ID) {
      isSubscribed = true;
      sendReply({
        alerts: {subscribeReply: {result: {status: SUBSCRIBE_SUCCESS}}},
      });
    } else if (control?.wake && isAwake) {
      sendReply({control: {wakeReply: {status: WakeStatus.alreadyAwake}}});
    } else if (control?.wake) {
      isAwake = true;
      sendReply({control: {wakeReply: {status: WakeStatus.woken}}});
      sendState(DeviceState.interferenceTest);
      sendState(DeviceState.ready);
    } else if (control?.environment) {
      environments.push(control.environment);
      sendReply({control: {environmentReply: {status: 1}}});
    }
  }

  function handleFrame(frame: Frame): void {
    if (isSuccessAck(frame, FrameType.deviceInfo)) {
      sendFrame({
        type: FrameType.capabilities,
        payload: Uint8Array.of(4, 0, 0, 0, 0x40),
      });
    } else if (frame.type === FrameType.capabilities) {
      sendFrame(createAckFrame(frame.type));
    } else if (frame.type === FrameType.request) {
      handleRequest(frame);
    }
  }

  /** Like the device, sends the shot more than once. */
  function sendShot(values: Pick<R10Shot, 'ball' | 'club'>): void {
    lastShot = {...values, id: (lastShot.id ?? 0) + 1, kind: ShotKind.normal};
    sendState(DeviceState.recording);
    sendState(DeviceState.processing);
    sendEvent({shot: lastShot});
    sendEvent({shot: lastShot});
    sendState(DeviceState.ready);
  }

  return {
    onPacket: packets.subscribe,
    /** The reply repeats the request's client ID and service. */
    receiveRegistration(request: Uint8Array) {
      decodeFrames = createFrameDecoder(FAKE_R10_HANDLE);
      isSubscribed = false;
      packets.emit(
        concatBytes([0, 1], request.subarray(2, 12), [
          registrationStatus,
          FAKE_R10_HANDLE,
        ]),
      );
      if (registrationStatus === RegistrationStatus.success) {
        sendFrame({type: FrameType.deviceInfo, payload: DEVICE_INFO});
      }
    },
    receivePacket: (packet: Uint8Array) =>
      decodeFrames(packet).forEach(handleFrame),

    environments,
    setRegistrationStatus(status: keyof typeof RegistrationStatus) {
      registrationStatus = RegistrationStatus[status];
    },
    sendShot,
    hitShot: (club: Club) => sendShot(createRealisticShot(club)),
    /** The radar saw the ball leave, and neither its spin nor the club. */
    hitPartialShot(club: Club) {
      const {speedMps, launchAngleDeg} = createRealisticShot(club).ball;
      sendShot({ball: {speedMps, launchAngleDeg}});
    },
    repeatLastShot: () => sendEvent({shot: lastShot}),
    tilt: () =>
      sendEvent({
        state: {status: DeviceState.error},
        fault: {cause: FaultCause.tilted},
      }),
    level: () => sendState(DeviceState.ready),
    enterStandby() {
      isAwake = false;
      sendState(DeviceState.standby);
    },
  };
}
