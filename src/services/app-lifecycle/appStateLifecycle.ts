import {AppState} from 'react-native';
import type {AppLifecycle} from './AppLifecycle';

export const appStateLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` under system dialogs, while the app is still visible.
      if (status !== 'inactive') {
        listener(status === 'active');
      }
    });
    return () => subscription.remove();
  },
};
