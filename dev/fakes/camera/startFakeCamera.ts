import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {CameraAddress} from 'features/connected-camera/cameraAddress';

import {loadTeeFootage, type Footage} from '../tee-scene/teeFootage';
import type {TeeView} from '../tee-scene/teeTimeline';
import {TEE_TIMING} from '../tee-scene/teeTiming';
import {serveDevRoute} from './devRoutes';
import {
  createFakeCameraDevice,
  type FakeCameraDevice,
} from './fakeCameraDevice';
import {sendStatus} from './httpReplies';
import {serveZcamRoute} from './zcamRoutes';

const HOST = '127.0.0.1';

type FakeCameraOptions = {
  /** 0 picks a free port. */
  port: number;
  loadFootage?: (view: TeeView) => Promise<Footage>;
  onRequest?: (request: IncomingMessage, response: ServerResponse) => void;
};

export type FakeCamera = {
  url: string;
  address: CameraAddress;
  device: FakeCameraDevice;
  stop(): Promise<void>;
};

/** A Z CAM E2 on the loopback interface. */
export async function startFakeCamera({
  port,
  loadFootage = loadTeeFootage,
  onRequest,
}: FakeCameraOptions): Promise<FakeCamera> {
  const device = createFakeCameraDevice(TEE_TIMING);

  async function serveRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    // The preview is served from another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    response.setHeader('Cache-Control', 'no-store');
    const url = new URL(request.url ?? '/', `http://${HOST}`);
    const exchange = {url, request, response, device};
    if (request.method === 'OPTIONS') {
      sendStatus(response, 204);
    } else if (url.pathname.startsWith('/dev/')) {
      await serveDevRoute(exchange, loadFootage);
    } else if (device.faults.isConnectionDropped) {
      response.destroy();
    } else {
      await serveZcamRoute(exchange, () => loadFootage('down-the-line'));
    }
  }

  const server = createServer((request, response) => {
    onRequest?.(request, response);
    serveRequest(request, response).catch(error => {
      console.error(`Fake camera: ${request.url} failed:`, error);
      sendStatus(response, 500);
    });
  });
  await once(server.listen(port, HOST), 'listening');
  const address = {host: HOST, port: (server.address() as AddressInfo).port};

  return {
    url: `http://${HOST}:${address.port}`,
    address,
    device,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
