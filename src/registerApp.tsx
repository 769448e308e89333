import {App} from 'App';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Services} from 'services';
import {name as appName} from '../app.json';

/** Registers the phone's root component, which renders `App` with `services`. */
export function registerApp(services: Services): void {
  function PhoneApp() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => PhoneApp);
}
