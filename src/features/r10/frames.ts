import crc16 from 'crc/calculators/crc16';
import {concatBytes, encodeUint16, readUint16} from './bytes';
import {decodeCobs, encodeCobs} from './cobs';

const HEADER_LENGTH = 4;
const CRC_LENGTH = 2;
const DELIMITER = 0;
/** The default MTU leaves 20 bytes, and the handle takes one. */
const MAX_CHUNK_DATA_LENGTH = 19;
const MAX_ENCODED_FRAME_LENGTH = 4096;
const COMPACT_TYPE_FLAG = 0x80;
const COMPACT_TYPE_BASE = 5000;

export type Frame = {type: number; payload: Uint8Array};

/** Returns the Bluetooth packets of `frame`. */
export function encodeFrame(
  {type, payload}: Frame,
  handle: number,
): Uint8Array[] {
  const length = HEADER_LENGTH + payload.length + CRC_LENGTH;
  const body = concatBytes(encodeUint16(length), encodeUint16(type), payload);
  const stuffed = encodeCobs(concatBytes(body, encodeUint16(crc16(body))));
  const stream = concatBytes([DELIMITER], stuffed, [DELIMITER]);
  const packets: Uint8Array[] = [];
  for (
    let offset = 0;
    offset < stream.length;
    offset += MAX_CHUNK_DATA_LENGTH
  ) {
    packets.push(
      concatBytes(
        [handle],
        stream.subarray(offset, offset + MAX_CHUNK_DATA_LENGTH),
      ),
    );
  }
  return packets;
}

function decodeFrame(stuffed: Uint8Array): Frame | null {
  const bytes = decodeCobs(stuffed);
  if (
    !bytes ||
    bytes.length < HEADER_LENGTH + CRC_LENGTH ||
    readUint16(bytes, 0) !== bytes.length
  ) {
    return null;
  }
  const body = bytes.subarray(0, -CRC_LENGTH);
  if (crc16(body) !== readUint16(bytes, body.length)) {
    return null;
  }
  // In the compact form, the rest of byte 3 is a transaction ID that no reply needs.
  const isCompact = (bytes[3] & COMPACT_TYPE_FLAG) !== 0;
  const type = isCompact ? COMPACT_TYPE_BASE + bytes[2] : readUint16(bytes, 2);
  return {type, payload: body.subarray(HEADER_LENGTH)};
}

/**
 * Returns a function that takes each Bluetooth packet and returns the frames
 * that it completes. Corrupt frames and packets for another handle are dropped.
 */
export function createFrameDecoder(
  handle: number,
): (packet: Uint8Array) => Frame[] {
  let pendingBytes: number[] = [];
  return packet => {
    const frames: Frame[] = [];
    if (packet[0] !== handle) {
      return frames;
    }
    for (const byte of packet.subarray(1)) {
      if (byte === DELIMITER) {
        const frame = decodeFrame(Uint8Array.from(pendingBytes));
        pendingBytes = [];
        if (frame) {
          frames.push(frame);
        }
      } else if (pendingBytes.length < MAX_ENCODED_FRAME_LENGTH) {
        pendingBytes.push(byte);
      }
    }
    return frames;
  };
}
