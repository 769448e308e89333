import {concatBytes, encodeUint16, encodeUint32} from './bytes';
import type {Frame} from './frames';
import {createAckFrame, FrameType} from './frameTypes';

/** Control handle, command, 64-bit client ID 1, service 1, unreliable mode. */
export const REGISTRATION_PACKET = Uint8Array.of(
  0,
  0,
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
);

export const RegistrationStatus = {
  success: 0,
  authenticationPending: 2,
  inUse: 3,
} as const;

const STATUS_OFFSET = 12;
const HANDLE_OFFSET = 13;

/** Returns null for any other packet. `handle` is valid only on success. */
export function readRegistrationReply(
  packet: Uint8Array,
): {status: number; handle: number} | null {
  if (packet.length <= STATUS_OFFSET || packet[0] !== 0 || packet[1] !== 1) {
    return null;
  }
  return {status: packet[STATUS_OFFSET], handle: packet[HANDLE_OFFSET]};
}

export function encodeAsciiString(text: string): number[] {
  return [
    text.length,
    ...Array.from(text, character => character.charCodeAt(0)),
  ];
}

/** Protocol, product, unit ID, version, maximum packet size, name, manufacturer, model and a flag. */
const HOST_INFO = concatBytes(
  encodeUint16(150),
  encodeUint16(0xffff),
  encodeUint32(0xffffffff),
  encodeUint16(100),
  encodeUint16(0xffff),
  encodeAsciiString('Throughline'),
  encodeAsciiString('Throughline'),
  encodeAsciiString('Phone'),
  [1],
);

/** A 4-byte bit set. Bit 30 announces a host for a swing sensor. */
const HOST_CAPABILITIES = concatBytes([4], encodeUint32(1 << 30));

/** The frames that answer `frame`. The device repeats a frame until it is acknowledged. */
export function getReplyFrames({type}: Frame): Frame[] {
  switch (type) {
    case FrameType.deviceInfo:
      return [createAckFrame(type, HOST_INFO)];
    case FrameType.fitDefinition:
    case FrameType.fitData:
      return [createAckFrame(type, [0])];
    case FrameType.capabilities:
      return [createAckFrame(type), {type, payload: HOST_CAPABILITIES}];
    case FrameType.request:
    case FrameType.response:
      return [createAckFrame(type)];
    default:
      return [];
  }
}
