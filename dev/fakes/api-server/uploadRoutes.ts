import type {Schemas} from 'data/api/types';
import {
  getFrameCount,
  getFullRange,
  getRangeDurationMs,
} from 'features/timeline/frameTable';
import {randomUUID} from 'node:crypto';
import {openVideoFile} from 'services/video-file/openVideoFile';
import {FAKE_API_URL, type StoredUpload} from './database';
import {
  check,
  Problem,
  requireFound,
  type RouteRequest,
  type Routes,
} from './routeTypes';

type Caller = Pick<RouteRequest, 'db' | 'getUser'>;

type Measurements = Pick<
  Schemas['Video'],
  'durationMs' | 'fps' | 'width' | 'height' | 'sizeBytes'
>;

function getUpload(
  {db, getUser}: Caller,
  id: string,
  status = 404,
): StoredUpload {
  const ownerId = getUser().id;
  const upload = db.uploads.get(id);
  check(upload?.ownerId === ownerId, status, 'upload_not_found');
  return upload;
}

function getCompleteUpload(caller: Caller, id: string): StoredUpload {
  const upload = getUpload(caller, id, 422);
  check(upload.offset === upload.bytes.length, 422, 'upload_incomplete');
  check(!upload.isAttached, 409, 'upload_in_use');
  return upload;
}

/** Returns the file's URL. The stand-in does not sign it. */
export function attachUpload(caller: Caller, id: string): string {
  getCompleteUpload(caller, id).isAttached = true;
  return `${FAKE_API_URL}/media/${id}`;
}

export async function measureVideo(
  caller: Caller,
  id: string,
): Promise<Measurements> {
  const {bytes} = getCompleteUpload(caller, id);
  const {frameTable, size} = await openVideoFile(
    {
      getSizeBytes: async () => bytes.length,
      readBytes: async (_path, offset, length) =>
        bytes.slice(offset, offset + length),
    },
    id,
  ).catch(() => {
    throw new Problem(422, 'unsupported_media');
  });
  const durationMs = Math.round(
    getRangeDurationMs(frameTable, getFullRange(frameTable)),
  );
  const fps = (getFrameCount(frameTable) * 1000) / durationMs;
  return {...size, durationMs, fps, sizeBytes: bytes.length};
}

export const uploadRoutes = {
  'post /uploads'({db, getUser, getHeader, response}) {
    const id = randomUUID();
    const bytes = new Uint8Array(Number(getHeader('upload-length')));
    db.uploads.set(id, {
      ownerId: getUser().id,
      bytes,
      offset: 0,
      isAttached: false,
    });
    response.status = 201;
    response.headers.location = `${FAKE_API_URL}/uploads/${id}`;
  },
  'head /uploads/{uploadId}'(request) {
    const {offset} = getUpload(request, request.id);
    request.response.status = 200;
    request.response.headers['upload-offset'] = String(offset);
  },
  'patch /uploads/{uploadId}'(request) {
    const upload = getUpload(request, request.id);
    const offset = Number(request.getHeader('upload-offset'));
    check(offset === upload.offset, 409, 'upload_offset_mismatch');
    upload.bytes.set(request.bytes, offset);
    upload.offset += request.bytes.length;
    request.response.headers['upload-offset'] = String(upload.offset);
  },
  'delete /uploads/{uploadId}'(request) {
    check(!getUpload(request, request.id).isAttached, 409, 'upload_in_use');
    request.db.uploads.delete(request.id);
  },
  'get /media/{id}'({db, id, response}) {
    response.status = 200;
    response.bytes = requireFound(db.uploads.get(id)).bytes;
  },
} satisfies Partial<Routes>;
