// Must run before react-dom loads, so that the refresh runtime can register with the renderer.
import HMRClient from 'metro-runtime/modules/HMRClient';
import * as refreshRuntime from 'react-refresh/runtime';

refreshRuntime.injectIntoGlobalHook(window);
Object.assign(globalThis, {
  global: globalThis,
  __ReactRefresh: {
    ...refreshRuntime,
    performFullRefresh: () => location.reload(),
  },
});

// An automated browser keeps the bundle that it loaded.
if (!navigator.webdriver) {
  const bundleUrl = (document.currentScript as HTMLScriptElement).src;
  const client = new HMRClient(`ws://${location.host}/hot`);
  client.send(
    JSON.stringify({type: 'register-entrypoints', entryPoints: [bundleUrl]}),
  );
  client.enable();
}
