import type {Services} from 'services';
import {createStore, type CreatedStore} from './store/createStore';
import {LISTENER_REGISTRARS} from './store/listeners';
import {storeLoaded} from './store/storeLoaded';

export type StartedStore = Pick<
  CreatedStore,
  'store' | 'persistor' | 'loaded'
> & {stop(): void};

export function startStore(services: Services): StartedStore {
  const {store, persistor, loaded, startListening} = createStore(services);
  LISTENER_REGISTRARS.forEach(register => register(startListening));
  loaded.then(() => store.dispatch(storeLoaded()));
  return {store, persistor, loaded, stop() {}};
}
