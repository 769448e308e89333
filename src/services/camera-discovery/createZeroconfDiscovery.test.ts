import type {Service} from 'react-native-zeroconf';
import {
  createZeroconfDiscovery,
  type ZeroconfLibrary,
} from './createZeroconfDiscovery';

function createFakeZeroconf(
  overrides: Partial<ZeroconfLibrary>,
): ZeroconfLibrary {
  return {
    scan() {},
    stop() {},
    getServices: () => ({}),
    checkLocalNetworkAccess: async () => 'granted',
    ...overrides,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the resolved services and skips the unresolved', async () => {
  const services = {
    resolved: {name: 'resolved', ipv4: ['192.168.1.20'], port: 80} as Service,
    unresolved: {name: 'unresolved'} as Service,
  };
  const discovery = createZeroconfDiscovery(
    createFakeZeroconf({getServices: () => services}),
  );

  const addresses = discovery.browse('eagle');
  await jest.runAllTimersAsync();

  expect(await addresses).toEqual([{host: '192.168.1.20', port: 80}]);
});

it.each([
  ['denied', true],
  ['granted', false],
  ['unknown', false],
] as const)(
  'treats access %s as isLocalNetworkDenied=%s',
  async (access, expected) => {
    const zeroconf = createFakeZeroconf({
      checkLocalNetworkAccess: async () => access,
    });

    expect(
      await createZeroconfDiscovery(zeroconf).isLocalNetworkDenied('eagle'),
    ).toBe(expected);
  },
);
