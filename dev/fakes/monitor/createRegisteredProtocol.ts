import {createR10Protocol, type R10Host} from 'features/r10/createR10Protocol';
import {createShotFilter} from 'features/r10/createShotFilter';
import {encodeFrame} from 'features/r10/frames';
import {createMessageFrame, FrameType} from 'features/r10/frameTypes';
import type {R10Event, R10Message} from 'features/r10/messages';
import {SHOT_TOPIC_ID} from 'features/r10/schema';

const HANDLE = 1;
const REGISTRATION_REPLY = Uint8Array.of(
  0,
  1,
  1,
  0,
  0,
  0,
  0,
  0,
  0,
  0,
  1,
  0,
  0,
  HANDLE,
);

/** The host's protocol after its registration. Returns the function that feeds it packets. */
export function createRegisteredProtocol(
  host: Partial<R10Host>,
): (packets: Uint8Array[], nowMs?: number) => void {
  const protocol = createR10Protocol({
    sendPacket() {},
    isNewShot: createShotFilter(),
    onRefused() {},
    onSubscribed() {},
    onCondition() {},
    onShot() {},
    ...host,
  });
  protocol.receivePacket(REGISTRATION_REPLY, 0);
  return (packets, nowMs = 0) =>
    packets.forEach(packet => protocol.receivePacket(packet, nowMs));
}

export function encodeDeviceMessage(message: R10Message): Uint8Array[] {
  return encodeFrame(createMessageFrame(FrameType.request, 1, message), HANDLE);
}

export function encodeDeviceEvent(event: R10Event): Uint8Array[] {
  return encodeDeviceMessage({
    alerts: {notification: {topicId: SHOT_TOPIC_ID, event}},
  });
}
