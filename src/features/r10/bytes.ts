export function concatBytes(...parts: ArrayLike<number>[]): Uint8Array {
  return Uint8Array.from(parts.flatMap(part => Array.from(part)));
}

/** Each number in the protocol is little-endian. */
export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

export function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

export function readUint16(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}
