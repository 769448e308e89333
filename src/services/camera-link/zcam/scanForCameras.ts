import type {CameraAddress} from 'features/connected-camera/cameraAddress';
import {CameraError} from 'features/connected-camera/cameraError';
import type {CameraDiscovery} from 'services/camera-discovery/CameraDiscovery';

import type {CameraInfo} from '../CameraLink';
import {createZcamClient} from './zcamClient';
import {readCameraInfo} from './zcamSession';

export const ZCAM_SERVICE_TYPE = 'eagle';

/** Finds the cameras that answer at a default address or advertise through mDNS. */
export async function scanForCameras(
  defaultAddresses: CameraAddress[],
  discovery: CameraDiscovery,
): Promise<CameraInfo[]> {
  const camerasBySerialNumber = new Map<string, CameraInfo>();

  async function probeAddresses(addresses: CameraAddress[]): Promise<void> {
    await Promise.allSettled(
      addresses.map(async address => {
        const camera = await readCameraInfo(createZcamClient(address));
        camerasBySerialNumber.set(camera.serialNumber, camera);
      }),
    );
  }

  await Promise.allSettled([
    probeAddresses(defaultAddresses),
    discovery.browse(ZCAM_SERVICE_TYPE).then(probeAddresses),
  ]);
  if (
    camerasBySerialNumber.size === 0 &&
    (await discovery.isLocalNetworkDenied(ZCAM_SERVICE_TYPE))
  ) {
    throw new CameraError(
      'localNetworkDenied',
      'Local network access is denied',
    );
  }
  return [...camerasBySerialNumber.values()];
}
