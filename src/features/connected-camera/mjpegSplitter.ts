const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

export const MAX_JPEG_SIZE_BYTES = 4 * 1024 * 1024;

export type MjpegSplitter = {
  /** Returns the images that `chunk` completes. Each one spans its whole buffer. */
  push(chunk: Uint8Array): Uint8Array<ArrayBuffer>[];
};

/**
 * Splits an MJPEG byte stream into JPEG images. It follows the JPEG markers and
 * ignores the multipart framing, whose boundary and headers are undocumented.
 */
export function createMjpegSplitter(): MjpegSplitter {
  let buffer = new Uint8Array(64 * 1024);
  let length = 0;
  let cursor = 0;
  // Outside `betweenImages`, the current image starts at offset 0 of `buffer`.
  let section: 'betweenImages' | 'headers' | 'scan' = 'betweenImages';

  function appendChunk(chunk: Uint8Array): void {
    if (length + chunk.length > buffer.length) {
      const grownBuffer = new Uint8Array(2 * (length + chunk.length));
      grownBuffer.set(buffer.subarray(0, length));
      buffer = grownBuffer;
    }
    buffer.set(chunk, length);
    length += chunk.length;
  }

  function discardBytes(byteCount: number): void {
    buffer.copyWithin(0, byteCount, length);
    length -= byteCount;
    cursor = 0;
  }

  /** Moves `cursor` to the next marker. False if more bytes are needed. */
  function seekMarker(bytes: Uint8Array): boolean {
    const offset = bytes.indexOf(MARKER_PREFIX, cursor);
    cursor = offset === -1 ? Math.max(cursor, length) : offset;
    return cursor + 1 < length;
  }

  function readImage(): Uint8Array<ArrayBuffer> | null {
    let bytes = buffer.subarray(0, length);
    while (seekMarker(bytes)) {
      const marker = bytes[cursor + 1];
      if (marker === START_OF_IMAGE) {
        // Inside an image, this marker means that the image was truncated.
        discardBytes(cursor);
        bytes = buffer.subarray(0, length);
        cursor = 2;
        section = 'headers';
      } else if (section === 'scan' && marker === END_OF_IMAGE) {
        const image = buffer.slice(0, cursor + 2);
        discardBytes(image.length);
        section = 'betweenImages';
        return image;
      } else if (section === 'headers' && marker !== MARKER_PREFIX) {
        if (cursor + 3 >= length) {
          return null;
        }
        // A header is skipped by its length, because it may embed a thumbnail
        // that has start and end markers of its own.
        cursor += 2 + bytes[cursor + 2] * 256 + bytes[cursor + 3];
        section = marker === START_OF_SCAN ? 'scan' : 'headers';
      } else {
        cursor += 1;
      }
    }
    return null;
  }

  return {
    push(chunk) {
      appendChunk(chunk);
      const images = [];
      for (let image = readImage(); image; image = readImage()) {
        images.push(image);
      }
      if (section === 'betweenImages' || length > MAX_JPEG_SIZE_BYTES) {
        discardBytes(Math.min(cursor, length));
        section = 'betweenImages';
      }
      return images;
    },
  };
}
