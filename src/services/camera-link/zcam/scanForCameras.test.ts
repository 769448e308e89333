import type {CameraDiscovery} from 'services/camera-discovery/CameraDiscovery';
import {
  startTestCamera,
  type TestCamera,
} from '../../../../dev/fakes/camera/startTestCamera';
import {scanForCameras} from './scanForCameras';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
});
afterEach(() => camera.stop());

function createDiscovery(browse: CameraDiscovery['browse']): CameraDiscovery {
  return {browse, isLocalNetworkDenied: async () => false};
}

it('finds a camera at a default address when mDNS fails', async () => {
  const discovery = createDiscovery(() =>
    Promise.reject(new Error('no multicast')),
  );

  expect(await scanForCameras([camera.address], discovery)).toMatchObject([
    {address: camera.address},
  ]);
});

it('lists a camera once when both methods find it', async () => {
  const discovery = createDiscovery(async () => [camera.address]);

  expect(await scanForCameras([camera.address], discovery)).toHaveLength(1);
});
