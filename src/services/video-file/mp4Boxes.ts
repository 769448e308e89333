export type ReadBytes = (
  offsetBytes: number,
  lengthBytes: number,
) => Promise<Uint8Array>;

/** `start` and `end` are the file offsets of the content, after the header. */
export type Box = {type: string; start: number; end: number};

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

async function readView(
  readBytes: ReadBytes,
  offsetBytes: number,
  lengthBytes: number,
): Promise<DataView> {
  const bytes = await readBytes(offsetBytes, lengthBytes);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, offsetBytes: number): number {
  return (
    view.getUint32(offsetBytes) * 2 ** 32 + view.getUint32(offsetBytes + 4)
  );
}

/**
 * Lists the boxes in `parent` from their headers alone, until `isComplete`
 * holds. The last box may end beyond the parent if the file is truncated.
 */
export async function listBoxes(
  readBytes: ReadBytes,
  parent: Pick<Box, 'start' | 'end'>,
  isComplete: (boxes: Box[]) => boolean = () => false,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (offset + HEADER_BYTES <= parent.end && !isComplete(boxes)) {
    const header = await readView(readBytes, offset, LARGE_HEADER_BYTES);
    const type = String.fromCharCode(
      ...[4, 5, 6, 7].map(index => header.getUint8(index)),
    );
    // Size 1 announces a 64-bit size, and size 0 extends to the end of the parent.
    const declaredSize = header.getUint32(0);
    const isLarge =
      declaredSize === 1 && header.byteLength === LARGE_HEADER_BYTES;
    const size = isLarge
      ? getUint64(header, HEADER_BYTES)
      : declaredSize || parent.end - offset;
    const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    if (size < headerBytes) {
      break;
    }
    boxes.push({type, start: offset + headerBytes, end: offset + size});
    offset += size;
  }
  return boxes;
}

export function findBox(boxes: readonly Box[], type: string): Box | undefined {
  return boxes.find(box => box.type === type);
}

/** The content of the descendant of `parent` at `path`, such as `edts/elst`. */
export async function readNestedBox(
  readBytes: ReadBytes,
  parent: Box,
  path: string,
): Promise<DataView | undefined> {
  let box: Box | undefined = parent;
  for (const type of path.split('/')) {
    box = box && findBox(await listBoxes(readBytes, box), type);
  }
  return box && readView(readBytes, box.start, box.end - box.start);
}

/** Reads `box` once, and answers later reads that are inside it from memory. */
export async function preloadBox(
  readBytes: ReadBytes,
  {start, end}: Box,
): Promise<ReadBytes> {
  const content = await readBytes(start, end - start);
  return async (offset, length) =>
    offset >= start && offset + length <= end
      ? content.subarray(offset - start, offset - start + length)
      : readBytes(offset, length);
}
