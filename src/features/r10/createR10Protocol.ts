import type {Air} from 'features/shots/air';
import type {ShotMeasurements} from 'features/shots/types';
import type {IsNewShot} from './createShotFilter';
import {createFrameDecoder, encodeFrame, type Frame} from './frames';
import {
  createMessageFrame,
  FrameType,
  isSuccessAck,
  readMessageFrame,
} from './frameTypes';
import {
  getReplyFrames,
  readRegistrationReply,
  RegistrationStatus,
} from './handshake';
import type {R10Event, R10Message} from './messages';
import {
  readMeasurements,
  updateCondition,
  type DeviceCondition,
} from './readEvent';
import {
  DeviceState,
  SHOT_TOPIC_ID,
  SUBSCRIBE_SUCCESS,
  WakeStatus,
} from './schema';

export type Refusal = 'needsBonding' | 'inUse' | 'refused';

const REFUSALS_BY_STATUS: Record<number, Refusal | undefined> = {
  [RegistrationStatus.authenticationPending]: 'needsBonding',
  [RegistrationStatus.inUse]: 'inUse',
};

export type R10Host = {
  /** Writes to the data characteristic. Packets must leave in call order. */
  sendPacket(packet: Uint8Array): void;
  isNewShot: IsNewShot;
  onRefused(refusal: Refusal): void;
  /** The handshake is complete, and shots will arrive. */
  onSubscribed(): void;
  onCondition(condition: DeviceCondition): void;
  onShot(measurements: ShotMeasurements): void;
};

export type R10Protocol = {
  /** Takes each notification that follows the registration request. */
  receivePacket(packet: Uint8Array, nowMs: number): void;
  /** Valid after `onSubscribed`. */
  sendEnvironment(air: Air): void;
};

/** The host's side of one connection, without I/O or timers. */
export function createR10Protocol(host: R10Host): R10Protocol {
  let handle = 0;
  let decodeFrames: ReturnType<typeof createFrameDecoder> | null = null;
  let lastRequestId = 0;
  let condition: DeviceCondition = {activity: 'busy', fault: null};

  function sendFrame(frame: Frame): void {
    encodeFrame(frame, handle).forEach(packet => host.sendPacket(packet));
  }

  function sendRequest(message: R10Message): void {
    lastRequestId += 1;
    sendFrame(createMessageFrame(FrameType.request, lastRequestId, message));
  }

  function applyEvent(event: R10Event): void {
    condition = updateCondition(condition, event);
    host.onCondition(condition);
  }

  function handleEvent(event: R10Event, nowMs: number): void {
    applyEvent(event);
    if (event.state && condition.activity === 'asleep') {
      sendRequest({control: {wake: {}}});
    }
    const measurements = event.shot && readMeasurements(event.shot);
    if (event.shot && measurements && host.isNewShot(event.shot, nowMs)) {
      host.onShot(measurements);
    }
  }

  function handleSubscribeReply(status = SUBSCRIBE_SUCCESS): void {
    if (status === SUBSCRIBE_SUCCESS) {
      sendRequest({control: {wake: {}}});
      host.onSubscribed();
    } else {
      host.onRefused('refused');
    }
  }

  /** No state event follows either of these two replies. */
  function handleWakeReply(status: number | undefined): void {
    if (status === WakeStatus.alreadyAwake) {
      applyEvent({state: {status: DeviceState.ready}});
    } else if (status === WakeStatus.failed) {
      applyEvent({state: {status: DeviceState.standby}});
    }
  }

  function handleMessage({alerts, control}: R10Message, nowMs: number): void {
    if (alerts?.notification?.event) {
      handleEvent(alerts.notification.event, nowMs);
    } else if (alerts?.subscribeReply) {
      handleSubscribeReply(alerts.subscribeReply.result?.status);
    } else if (control?.wakeReply) {
      handleWakeReply(control.wakeReply.status);
    }
  }

  function handleFrame(frame: Frame, nowMs: number): void {
    getReplyFrames(frame).forEach(sendFrame);
    if (isSuccessAck(frame, FrameType.capabilities)) {
      sendRequest({alerts: {subscribe: {topic: {id: SHOT_TOPIC_ID}}}});
    } else if (
      frame.type === FrameType.request ||
      frame.type === FrameType.response
    ) {
      handleMessage(readMessageFrame(frame) ?? {}, nowMs);
    }
  }

  function handleRegistration(packet: Uint8Array): void {
    const reply = readRegistrationReply(packet);
    if (reply?.status === RegistrationStatus.success) {
      handle = reply.handle;
      decodeFrames = createFrameDecoder(handle);
    } else if (reply) {
      host.onRefused(REFUSALS_BY_STATUS[reply.status] ?? 'refused');
    }
  }

  return {
    receivePacket(packet, nowMs) {
      if (decodeFrames) {
        decodeFrames(packet).forEach(frame => handleFrame(frame, nowMs));
      } else {
        handleRegistration(packet);
      }
    },
    sendEnvironment: environment => sendRequest({control: {environment}}),
  };
}
