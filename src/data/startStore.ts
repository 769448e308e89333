import type {Services} from 'services';
import {createStore, type CreatedStore} from './store/createStore';
import {LISTENER_REGISTRARS} from './store/listeners';
import {storeLoaded} from './store/storeLoaded';
import {startSync} from './sync/startSync';

export type StartedStore = Pick<
  CreatedStore,
  'store' | 'persistor' | 'loaded'
> & {stop(): void};

/** Creates the app's store and, once its state is loaded, starts sync. */
export function startStore(services: Services): StartedStore {
  const {store, persistor, extra, loaded, startListening} =
    createStore(services);
  LISTENER_REGISTRARS.forEach(register => register(startListening));

  const started = loaded.then(() => {
    store.dispatch(storeLoaded());
    return startSync(store, extra);
  });
  const stop = () => {
    started.then(stopSync => stopSync());
  };
  return {store, persistor, loaded, stop};
}
