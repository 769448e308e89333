import type {IncomingMessage, ServerResponse} from 'node:http';
import net from 'node:net';
import type {CameraLink, CameraStatus} from 'services/camera-link/CameraLink';
import type {FileStore} from 'services/file-store/FileStore';
import {createTcpSocketOpener} from 'services/tcp-socket/createTcpSocketOpener';
import {createMemoryFileStore} from '../media/memoryFileStore';
import type {Footage} from '../tee-scene/teeFootage';
import {TEE_TIMING} from '../tee-scene/teeTiming';
import {createFakeCameraLink} from './createFakeCameraLink';
import {startFakeCamera, type FakeCamera} from './startFakeCamera';

export const TEST_JPEG = Uint8Array.of(
  0xff,
  0xd8,
  0xff,
  0xda,
  0,
  2,
  7,
  0xff,
  0xd9,
);
/** Two and a half download chunks, with no repetition at a chunk's period. */
export const TEST_VIDEO = Buffer.alloc(10 * 1024 * 1024, 'eleven byte');

const testFootage: Footage = {
  size: {width: 1920, height: 1080},
  jpegs: Array(TEE_TIMING.lastFrameIndex + 1).fill(TEST_JPEG),
  encodeVideo: async () => TEST_VIDEO,
};

export type TestCamera = FakeCamera & {
  link: CameraLink;
  fileStore: FileStore;
  exchanges: {request: IncomingMessage; response: ServerResponse}[];
  /** Each status that the link has had, in order. */
  statuses: CameraStatus[];
  waitForState(state: CameraStatus['state']): Promise<void>;
};

/** The app's link and a fake camera with constant footage, on short timers. */
export async function startTestCamera(
  isLocalNetworkDenied = false,
): Promise<TestCamera> {
  const exchanges: TestCamera['exchanges'] = [];
  const camera = await startFakeCamera({
    port: 0,
    loadFootage: async () => testFootage,
    onRequest: (request, response) => exchanges.push({request, response}),
  });
  const fileStore = createMemoryFileStore();
  const link = createFakeCameraLink({
    cameraUrl: camera.url,
    fileStore,
    openTcpSocket: createTcpSocketOpener(net),
    isLocalNetworkDenied: async () => isLocalNetworkDenied,
    timings: {heartbeatIntervalMs: 50, reconnectDelayMs: 10},
  });
  const statuses: CameraStatus[] = [];
  link.subscribeToStatus(() => statuses.push(link.getStatus()));

  return {
    ...camera,
    link,
    fileStore,
    exchanges,
    statuses,
    waitForState: state =>
      new Promise(resolve =>
        link.subscribeToStatus(
          () => link.getStatus().state === state && resolve(),
        ),
      ),
    async stop() {
      await link.leave();
      await camera.stop();
    },
  };
}
