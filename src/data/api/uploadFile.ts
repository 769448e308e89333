import type {AxiosResponse} from 'axios';
import type {FileStore} from 'services/file-store/FileStore';
import {DataError, toFailure} from './apiError';
import {createRequest, type ApiRequest} from './createRequest';

export const MAX_CHUNK_BYTES = 1024 * 1024;
const MIN_CHUNK_BYTES = 64 * 1024;
const INITIAL_CHUNK_BYTES = 256 * 1024;
/** Chunks shrink above this duration, which keeps them inside the request timeout. */
const TARGET_CHUNK_DURATION_MS = 4_000;
const MAX_RECOVERY_COUNT = 3;

const TUS_HEADERS = {'Tus-Resumable': '1.0.0'};
/** The offset differs, or an interrupted request still holds the upload's lock. */
const CONFLICT_STATUSES: (number | null)[] = [409, 423];
const EXPIRED_STATUSES: (number | null)[] = [404, 410];

type Send = (request: ApiRequest) => Promise<AxiosResponse>;

export type UploadOptions = {
  send: Send;
  fileStore: FileStore;
  path: string;
  /** An earlier upload of the same bytes, to resume. */
  uploadId?: string;
  /** Awaited before any bytes are sent, so that the caller can store the ID. */
  onCreated?: (uploadId: string) => Promise<void>;
  onProgress?: (fraction: number) => void;
};

function readHeader({headers}: AxiosResponse, name: string): string {
  if (!headers[name]) {
    throw new DataError('unreachable', `The response has no ${name} header`);
  }
  return String(headers[name]);
}

async function createUpload(send: Send, sizeBytes: number): Promise<string> {
  const response = await send({
    ...createRequest('post', '/uploads'),
    headers: {...TUS_HEADERS, 'Upload-Length': sizeBytes},
  });
  const location = readHeader(response, 'location');
  return location.slice(location.lastIndexOf('/') + 1);
}

async function fetchOffset(send: Send, id: string): Promise<number> {
  const response = await send({
    ...createRequest('head', '/uploads/{uploadId}', {id}),
    headers: TUS_HEADERS,
  });
  return Number(readHeader(response, 'upload-offset'));
}

/** Returns the new offset. */
async function appendChunk(
  send: Send,
  id: string,
  offsetBytes: number,
  chunk: ArrayBuffer,
): Promise<number> {
  if (chunk.byteLength === 0) {
    throw new DataError('truncatedFile', `No bytes at offset ${offsetBytes}`);
  }
  const response = await send({
    ...createRequest('patch', '/uploads/{uploadId}', {id}),
    data: chunk,
    headers: {
      ...TUS_HEADERS,
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': offsetBytes,
    },
  });
  return Number(readHeader(response, 'upload-offset'));
}

function getNextChunkBytes(chunkBytes: number, durationMs: number): number {
  return durationMs < TARGET_CHUNK_DURATION_MS
    ? Math.min(chunkBytes * 2, MAX_CHUNK_BYTES)
    : Math.max(chunkBytes / 2, MIN_CHUNK_BYTES);
}

/** Uploads a file with tus 1.0, one chunk in memory at a time. Returns the upload ID. */
export async function uploadFile(options: UploadOptions): Promise<string> {
  const {send, fileStore, path} = options;
  const sizeBytes = await fileStore.getSizeBytes(path);

  async function sendFrom(id: string, startBytes: number): Promise<void> {
    let offsetBytes = startBytes;
    let chunkBytes = INITIAL_CHUNK_BYTES;
    while (offsetBytes < sizeBytes) {
      const chunk = await fileStore.readBytes(path, offsetBytes, chunkBytes);
      const startMs = Date.now();
      offsetBytes = await appendChunk(send, id, offsetBytes, chunk.buffer);
      chunkBytes = getNextChunkBytes(chunkBytes, Date.now() - startMs);
      options.onProgress?.(offsetBytes / sizeBytes);
    }
  }

  let {uploadId} = options;
  for (let count = 0; count <= MAX_RECOVERY_COUNT; count++) {
    const isResuming = uploadId !== undefined;
    if (uploadId === undefined) {
      uploadId = await createUpload(send, sizeBytes);
      await options.onCreated?.(uploadId);
    }
    try {
      const startBytes = isResuming ? await fetchOffset(send, uploadId) : 0;
      await sendFrom(uploadId, startBytes);
      return uploadId;
    } catch (error) {
      const {status} = toFailure(error);
      if (EXPIRED_STATUSES.includes(status)) {
        uploadId = undefined;
      } else if (!CONFLICT_STATUSES.includes(status)) {
        throw error;
      }
    }
  }
  throw new DataError(
    'unreachable',
    `The upload of ${path} did not recover in ${MAX_RECOVERY_COUNT} tries`,
  );
}
