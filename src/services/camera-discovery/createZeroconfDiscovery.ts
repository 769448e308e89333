import type Zeroconf from 'react-native-zeroconf';

import {sleep} from 'features/async/sleep';

import type {CameraDiscovery} from './CameraDiscovery';

const BROWSE_DURATION_MS = 3000;

export type ZeroconfLibrary = Pick<
  Zeroconf,
  'scan' | 'stop' | 'getServices' | 'checkLocalNetworkAccess'
>;

export function createZeroconfDiscovery(
  zeroconf: ZeroconfLibrary,
): CameraDiscovery {
  return {
    async browse(serviceType) {
      zeroconf.scan({type: serviceType, protocol: 'tcp'});
      await sleep(BROWSE_DURATION_MS);
      const services = Object.values(zeroconf.getServices());
      zeroconf.stop();
      // A service that was found but not yet resolved has only a name.
      return services.flatMap(({ipv4, port}) =>
        ipv4?.length ? [{host: ipv4[0], port}] : [],
      );
    },

    async isLocalNetworkDenied(serviceType) {
      const access = await zeroconf
        .checkLocalNetworkAccess({type: serviceType})
        .catch(() => 'unknown');
      return access === 'denied';
    },
  };
}
