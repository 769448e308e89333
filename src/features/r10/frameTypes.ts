import {concatBytes, encodeUint16, encodeUint32, readUint16} from './bytes';
import type {Frame} from './frames';
import {decodeMessage, encodeMessage, type R10Message} from './messages';

export const FrameType = {
  ack: 5000,
  fitDefinition: 5011,
  fitData: 5012,
  deviceInfo: 5024,
  request: 5043,
  response: 5044,
  capabilities: 5050,
} as const;

const ACK_SUCCESS = 0;
/** Request ID, offset, total length and chunk length. */
const MESSAGE_HEADER_LENGTH = 14;

export function createAckFrame(
  acknowledgedType: number,
  data: ArrayLike<number> = [],
): Frame {
  return {
    type: FrameType.ack,
    payload: concatBytes(encodeUint16(acknowledgedType), [ACK_SUCCESS], data),
  };
}

export function isSuccessAck(
  {type, payload}: Frame,
  acknowledgedType: number,
): boolean {
  return (
    type === FrameType.ack &&
    readUint16(payload, 0) === acknowledgedType &&
    payload[2] === ACK_SUCCESS
  );
}

export function createMessageFrame(
  type: number,
  requestId: number,
  message: R10Message,
): Frame {
  const protobuf = encodeMessage(message);
  const length = encodeUint32(protobuf.length);
  return {
    type,
    payload: concatBytes(
      encodeUint16(requestId),
      encodeUint32(0),
      length,
      length,
      protobuf,
    ),
  };
}

/** Reads a request or a response frame. Returns null if its message is malformed. */
export function readMessageFrame({payload}: Frame): R10Message | null {
  return decodeMessage(payload.subarray(MESSAGE_HEADER_LENGTH));
}
