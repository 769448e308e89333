import {createStore, type CreatedStore} from 'data/store/createStore';
import type {Services} from 'services';
import {createFakeApiServer} from '../fakes/api-server/createFakeApiServer';
import {createMemoryFileStore} from '../fakes/media/memoryFileStore';
import {createMemoryKeyValueStorage} from '../fakes/memoryKeyValueStorage';
import {createMemoryTokenStore} from '../fakes/memoryTokenStore';

/**
 * A loaded store over in-memory services, without sync or listeners. It has
 * only the services that the data layer needs: pass any other in `overrides`.
 */
export async function createTestStore(
  overrides: Partial<Services> = {},
): Promise<CreatedStore> {
  const {apiUrl, httpAdapter, openSocket} = createFakeApiServer();
  const services: Partial<Services> = {
    apiBaseUrl: apiUrl,
    httpAdapter,
    openSocket,
    keyValueStorage: createMemoryKeyValueStorage(),
    tokenStore: createMemoryTokenStore(),
    fileStore: createMemoryFileStore(),
    crashReporter: {setUserId() {}, reportError() {}},
    usesMetricSystem: false,
    ...overrides,
  };
  const created = createStore(services as Services);
  await created.loaded;
  return created;
}
