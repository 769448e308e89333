import {MediaError} from 'features/media/mediaError';

import {type Box, findBox, listBoxes, type ReadBytes} from './mp4Boxes';

const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
/** The box is read into memory. Ten minutes at 240 fps take about 2.3 MB. */
const MAX_MOVIE_BOX_BYTES = 32_000_000;

function hasMovieAndMedia(boxes: Box[]): boolean {
  return Boolean(findBox(boxes, 'moov') && findBox(boxes, 'mdat'));
}

function isForeignFormat(boxes: Box[]): boolean {
  return boxes.length > 0 && !FIRST_BOX_TYPES.includes(boxes[0].type);
}

/**
 * Returns the `moov` box, or throws the reason why the file cannot be played.
 * Anything may follow the first complete `moov` and `mdat`: Samsung appends its
 * own data, and an interrupted fragmented recording is still playable.
 */
export async function findMovieBox(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<Box> {
  if (sizeBytes === 0) {
    throw new MediaError('emptyFile', 'sizeBytes is 0');
  }
  const boxes = await listBoxes(
    readBytes,
    {start: 0, end: sizeBytes},
    found => isForeignFormat(found) || hasMovieAndMedia(found),
  );
  const movieBox = findBox(boxes, 'moov');
  // HEIF photos use the same boxes, with `meta` in place of `moov`.
  const isPhoto = !movieBox && findBox(boxes, 'meta');
  if (boxes.length === 0 || isForeignFormat(boxes) || isPhoto) {
    throw new MediaError('notVideo', 'file is neither MP4 nor QuickTime');
  }
  const isTruncated =
    !hasMovieAndMedia(boxes) || boxes.some(box => box.end > sizeBytes);
  if (!movieBox || isTruncated) {
    throw new MediaError(
      'truncatedFile',
      `moov or mdat is incomplete at sizeBytes ${sizeBytes}`,
    );
  }
  if (movieBox.end - movieBox.start > MAX_MOVIE_BOX_BYTES) {
    throw new MediaError(
      'tooLong',
      `moov exceeds ${MAX_MOVIE_BOX_BYTES} bytes`,
    );
  }
  return movieBox;
}
