import {selectDrawings} from 'data/annotations/annotationSelectors';
import {submitReview} from 'data/reviews/reviewThunks';
import {addSavedImage} from 'data/saved-images/savedImageThunks';
import type {User} from 'data/session/sessionSlice';
import {addVideo, type NewVideo} from 'data/videos/videoThunks';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {fixtures} from '../fixtures/fixtures';
import type {TestPhone} from './createTestPhone';

const VIDEO_BYTES = fs.readFileSync(fixtures.landscape.path);

/** A PNG of one pixel. */
export const IMAGE_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A 10 s video, padded to `sizeBytes` with an MP4 `free` box. */
export function createVideoBytes(sizeBytes: number): Buffer {
  const padding = Buffer.alloc(sizeBytes - VIDEO_BYTES.length, 'padding');
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([VIDEO_BYTES, padding]);
}

/** Adds a 10 s video with its files, and returns its ID. */
export async function recordVideo(
  phone: TestPhone,
  {bytes = VIDEO_BYTES, ...fields}: Partial<NewVideo> & {bytes?: Buffer} = {},
): Promise<string> {
  const id = randomUUID();
  const localPath = `videos/${id}.mp4`;
  const thumbnailPath = `thumbnails/${id}.jpg`;
  await phone.services.fileStore.appendBytes(localPath, bytes);
  await phone.services.fileStore.appendBytes(thumbnailPath, IMAGE_BYTES);
  phone.dispatch(
    addVideo({
      id,
      localPath,
      thumbnailPath,
      title: 'Driver',
      source: 'phone',
      durationMs: 10_000,
      fps: 30,
      width: 320,
      height: 180,
      sizeBytes: bytes.length,
      ...fields,
    }),
  );
  return id;
}

/** Adds a saved image with its file, and returns its ID. */
export async function takeScreenshot(phone: TestPhone): Promise<string> {
  const id = randomUUID();
  const localPath = `images/${id}.jpg`;
  await phone.services.fileStore.appendBytes(localPath, IMAGE_BYTES);
  phone.dispatch(
    addSavedImage({
      id,
      localPath,
      videoId: null,
      frameIndex: 0,
      width: 1,
      height: 1,
    }),
  );
  return id;
}

export function submitVideo(
  phone: TestPhone,
  videoId: string,
  coach: User,
): Promise<string> {
  return phone.dispatch(
    submitReview({videoId, coach, note: 'Slicing', isPublic: false}),
  );
}

export function listShapeIds(phone: TestPhone, videoId: string): string[] {
  return selectDrawings(phone.getState(), videoId)
    .flatMap(drawing => drawing.shapes.map(shape => shape.id))
    .sort();
}

/** The phone's requests that match `pattern`, each as `method url`. */
export function listRequests(phone: TestPhone, pattern: RegExp): string[] {
  return phone.requests
    .map(({method, url}) => `${method} ${url}`)
    .filter(request => pattern.test(request));
}
