import {parseCameraAddress} from 'features/connected-camera/cameraAddress';
import type {CameraLink} from 'services/camera-link/CameraLink';
import {
  createZcamLink,
  type ZcamLinkOptions,
} from 'services/camera-link/zcam/createZcamLink';

type Options = Omit<ZcamLinkOptions, 'defaultAddresses' | 'discovery'> & {
  cameraUrl: string;
  isLocalNetworkDenied?: () => Promise<boolean>;
};

/** The app's own Z CAM client, which finds only the fake camera and never browses the network. */
export function createFakeCameraLink({
  cameraUrl,
  isLocalNetworkDenied = async () => false,
  ...options
}: Options): CameraLink {
  const address = parseCameraAddress(cameraUrl);
  if (!address) {
    throw new Error(`Not a local address: cameraUrl=${cameraUrl}`);
  }
  return createZcamLink({
    ...options,
    defaultAddresses: [],
    discovery: {
      browse: async () => ((await isLocalNetworkDenied()) ? [] : [address]),
      isLocalNetworkDenied,
    },
  });
}
