import fc from 'fast-check';

import {createMjpegSplitter, MAX_JPEG_SIZE_BYTES} from './mjpegSplitter';

const PART_HEADER = [
  ...Buffer.from('\r\n--boundary\r\nContent-Type: image/jpeg\r\n\r\n'),
];

function encodeSegment(marker: number, payload: number[]): number[] {
  const length = payload.length + 2;
  return [0xff, marker, length >> 8, length & 0xff, ...payload];
}

function encodeJpeg(headerPayload: number[], scanData: number[]): number[] {
  const stuffedScanData = scanData.flatMap(byte =>
    byte === 0xff ? [0xff, 0x00] : [byte],
  );
  return [
    [0xff, 0xd8],
    encodeSegment(0xe1, headerPayload),
    encodeSegment(0xda, [1, 2, 3]),
    stuffedScanData,
    [0xff, 0xd9],
  ].flat();
}

function splitChunks(chunks: (number[] | Uint8Array)[]): number[][] {
  const splitter = createMjpegSplitter();
  return chunks
    .flatMap(chunk => splitter.push(Uint8Array.from(chunk)))
    .map(image => [...image]);
}

function cutIntoChunks(stream: number[], chunkSizes: number[]): number[][] {
  const chunks = [];
  for (let offset = 0; offset < stream.length;) {
    const chunkSize: number = chunkSizes[chunks.length % chunkSizes.length];
    chunks.push(stream.slice(offset, offset + chunkSize));
    offset += chunkSize;
  }
  return chunks;
}

it('returns the same images wherever the stream is cut', () => {
  const bytes = fc.array(
    fc.oneof(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda), fc.nat(255)),
    {maxLength: 300, size: 'max'},
  );
  const jpeg = fc.tuple(bytes, bytes).map(parts => encodeJpeg(...parts));
  const chunkSizes = fc.array(fc.integer({min: 1, max: 700}), {minLength: 1});

  fc.assert(
    fc.property(fc.array(jpeg), chunkSizes, (images, sizes) => {
      const stream = images.flatMap(image => [...PART_HEADER, ...image]);

      expect(splitChunks(cutIntoChunks(stream, sizes))).toEqual(images);
    }),
    {seed: 20270111, numRuns: 300},
  );
});

it('does not end an image at its embedded thumbnail', () => {
  const image = encodeJpeg(encodeJpeg([], [7]), [8, 9]);

  expect(splitChunks([image])).toEqual([image]);
});

it('drops a truncated image and returns the next one', () => {
  const truncatedImage = encodeJpeg([], [1, 2, 3]).slice(0, -3);
  const image = encodeJpeg([], [4]);

  expect(splitChunks([truncatedImage, PART_HEADER, image])).toEqual([image]);
});

it('drops an image that exceeds the size limit', () => {
  const imageStart = encodeJpeg([], []).slice(0, -2);
  const scanData = new Uint8Array(MAX_JPEG_SIZE_BYTES);

  expect(splitChunks([imageStart, scanData, [0xff, 0xd9]])).toEqual([]);
});

it('returns an image that spans its whole buffer', () => {
  const stream = Uint8Array.from([...PART_HEADER, ...encodeJpeg([], [4])]);

  const [image] = createMjpegSplitter().push(stream);

  expect(image.buffer.byteLength).toBe(16);
});
