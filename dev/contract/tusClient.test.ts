import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {Upload} from 'tus-js-client';
import {
  openApiSession,
  uploadFile,
  type ApiSession,
  type Schemas,
} from '../seed/apiSession';
import {demoLearner} from '../seed/demoAccounts';
import {startTestBackend, type Backend} from '../stack/backend';

const videoBytes = fs.readFileSync('dev/seed/videos/driver-face-on.mp4');
const thumbnailPath = 'dev/seed/videos/driver-face-on.jpg';
const chunkBytes = 65_536;
const startTimeoutMs = 600_000;

let backend: Backend;
let session: ApiSession;

beforeAll(async () => {
  backend = await startTestBackend('throughline_tus_client');
  session = await openApiSession(backend, demoLearner);
}, startTimeoutMs);

afterAll(() => backend.stop());

type Transfer = {uploadUrl: string; sentBytes: number};

/** Uploads the video, or resumes it at `uploadUrl`, and stops early after `limitBytes`. */
function runTusClient({
  uploadUrl,
  limitBytes = Infinity,
}: {uploadUrl?: string; limitBytes?: number} = {}): Promise<Transfer> {
  return new Promise((resolve, reject) => {
    let sentBytes = 0;
    const finish = () => resolve({uploadUrl: upload.url ?? '', sentBytes});
    const upload: Upload = new Upload(videoBytes, {
      endpoint: `${backend.apiUrl}/uploads`,
      uploadUrl,
      chunkSize: chunkBytes,
      retryDelays: null,
      headers: {
        Authorization: String(
          session.http.defaults.headers.common.Authorization,
        ),
      },
      onChunkComplete(acceptedBytes) {
        sentBytes += acceptedBytes;
        if (sentBytes >= limitBytes) {
          upload.abort().then(finish, reject);
        }
      },
      onSuccess: finish,
      onError: reject,
    });
    upload.start();
  });
}

async function registerAndDownload(uploadUrl: string): Promise<Buffer> {
  const now = new Date().toISOString();
  const creation: Schemas['VideoCreation'] = {
    id: randomUUID(),
    uploadId: uploadUrl.slice(uploadUrl.lastIndexOf('/') + 1),
    thumbnailUploadId: await uploadFile(session, thumbnailPath),
    title: 'Driver',
    category: 'swing',
    source: 'phone',
    isPublic: false,
    createdAt: now,
    updatedAt: now,
    mutationId: randomUUID(),
  };
  const video = await session.http.post<Schemas['Video']>('/videos', creation);
  const download = await session.http.get<Buffer>(video.data.remoteUrl, {
    responseType: 'arraybuffer',
  });
  return download.data;
}

describe('tus-js-client against the Go server', () => {
  it('uploads a video in chunks', async () => {
    const {uploadUrl} = await runTusClient();

    const storedBytes = await registerAndDownload(uploadUrl);

    expect(storedBytes.equals(videoBytes)).toBe(true);
  });

  it('resumes an upload without sending a byte twice', async () => {
    const {uploadUrl} = await runTusClient({limitBytes: 2 * chunkBytes});

    const resumed = await runTusClient({uploadUrl});

    const storedBytes = await registerAndDownload(uploadUrl);
    expect(resumed.sentBytes).toBe(videoBytes.length - 2 * chunkBytes);
    expect(storedBytes.equals(videoBytes)).toBe(true);
  });
});
