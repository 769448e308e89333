// Consistent Overhead Byte Stuffing. The `cobs` package needs Node's `stream`
// and `Buffer`, which Hermes lacks.

/** The code of a full block, which no zero follows. */
const FULL_BLOCK_CODE = 0xff;

/** The result contains no zero byte. */
export function encodeCobs(bytes: Uint8Array): Uint8Array {
  const encoded = [1];
  let codeIndex = 0;
  for (const byte of bytes) {
    if (byte !== 0) {
      encoded.push(byte);
      encoded[codeIndex] += 1;
    }
    if (byte === 0 || encoded[codeIndex] === FULL_BLOCK_CODE) {
      codeIndex = encoded.length;
      encoded.push(1);
    }
  }
  return Uint8Array.from(encoded);
}

/** Returns null if `encoded` is malformed. */
export function decodeCobs(encoded: Uint8Array): Uint8Array | null {
  const bytes: number[] = [];
  let index = 0;
  while (index < encoded.length) {
    const code = encoded[index];
    const blockEnd = index + code;
    if (code === 0 || blockEnd > encoded.length) {
      return null;
    }
    bytes.push(...encoded.subarray(index + 1, blockEnd));
    if (code !== FULL_BLOCK_CODE && blockEnd < encoded.length) {
      bytes.push(0);
    }
    index = blockEnd;
  }
  return Uint8Array.from(bytes);
}
