import type NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from './NetworkStatus';

export type NetInfoLibrary = Pick<
  typeof NetInfo,
  'addEventListener' | 'configure'
>;

export function createNetInfoStatus(netInfo: NetInfoLibrary): NetworkStatus {
  // By default NetInfo polls a Google address. The API's own replies show whether it is reachable.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      netInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
