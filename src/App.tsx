import {ErrorBoundary} from 'components/ErrorBoundary';
import {StorageNotice} from 'components/StorageNotice';
import {ToastHost} from 'components/Toast';
import {startStore} from 'data/startStore';
import {RootNavigator} from 'navigation/RootNavigator';
import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import type {Services} from 'services';
import {ServicesContext} from 'services/ServicesContext';
import {colors} from 'theme';

type Props = {
  services: Services;
  /** Rendered beside the navigator, with access to the store and the services. */
  children?: ReactNode;
};

/** The entry point supplies the safe area context. */
export function App({services, children}: Props) {
  const [startedStore, setStartedStore] =
    useState<ReturnType<typeof startStore>>();

  useEffect(() => {
    const started = startStore(services);
    setStartedStore(started);
    return started.stop;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <ErrorBoundary crashReporter={services.crashReporter}>
          {startedStore && (
            <Provider store={startedStore.store}>
              <PersistGate persistor={startedStore.persistor}>
                <StorageNotice>
                  <RootNavigator />
                </StorageNotice>
                {children}
              </PersistGate>
            </Provider>
          )}
        </ErrorBoundary>
      </ServicesContext>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
});
