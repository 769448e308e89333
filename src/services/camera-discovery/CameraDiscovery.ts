import type {CameraAddress} from 'features/connected-camera/cameraAddress';

export interface CameraDiscovery {
  /** The addresses that advertise the mDNS service `_<serviceType>._tcp`. */
  browse(serviceType: string): Promise<CameraAddress[]>;
  isLocalNetworkDenied(serviceType: string): Promise<boolean>;
}
