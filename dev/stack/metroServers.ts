import {createDevServerMiddleware} from '@react-native-community/cli-server-api';
import {loadConfig, runServer} from 'metro';
import type {ConfigT} from 'metro-config';
import path from 'node:path';
import type {PreviewConfig} from '../preview/previewConfig';
import type {CaughtCode} from './mailCatcher';
import {projectDirectory} from './paths';
import {loopbackHost} from './ports';
import {
  createPreviewRoutes,
  previewBundlePath,
  type Middleware,
} from './previewRoutes';
import {StartupError} from './StartupError';

async function loadMetroConfig(
  configPath: string,
  port: number,
): Promise<ConfigT> {
  const config = await loadConfig({
    cwd: projectDirectory,
    config: path.join(projectDirectory, configPath),
    port,
  });
  const reporter: ConfigT['reporter'] = {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  };
  return {...config, reporter};
}

/** Serves the bundle that a debug build on a phone loads. FAKE_DEVICES selects the dev entry. */
export async function startPhoneMetro(
  host: string,
  port: number,
): Promise<void> {
  const configPath = process.env.FAKE_DEVICES
    ? 'dev/phone/metro.config.js'
    : 'metro.config.js';
  const config = await loadMetroConfig(configPath, port);
  const {middleware, websocketEndpoints} = createDevServerMiddleware({
    host,
    port,
    watchFolders: config.watchFolders,
  });
  await runServer(config, {
    host,
    unstable_extraMiddleware: [middleware],
    websocketEndpoints,
  });
}

type PreviewOptions = {
  port: number;
  previewConfig: PreviewConfig;
  listCodes(): CaughtCode[];
  isWatching: boolean;
};

/** Serves the browser preview. Resolves with its address once the first bundle is built. */
export async function startPreviewMetro(
  options: PreviewOptions,
): Promise<string> {
  const config = await loadMetroConfig(
    'dev/preview/metro.config.js',
    options.port,
  );
  // Metro serialises the bundle again for each request, which dominates a test's page load.
  let frozenBundle: Buffer | null = null;
  const serveFrozenBundle: Middleware = (request, response, next) =>
    frozenBundle && request.url === previewBundlePath
      ? response
          .setHeader('Content-Type', 'text/javascript; charset=utf-8')
          .end(frozenBundle)
      : next();

  await runServer(config, {
    host: loopbackHost,
    watch: options.isWatching,
    unstable_extraMiddleware: [
      serveFrozenBundle,
      createPreviewRoutes(options.previewConfig, options.listCodes),
    ],
  });
  const previewUrl = `http://${loopbackHost}:${options.port}`;
  const response = await fetch(previewUrl + previewBundlePath);
  const bundle = Buffer.from(await response.arrayBuffer());
  if (!options.isWatching) {
    if (!response.ok) {
      throw new StartupError(
        `The preview bundle failed with status ${response.status}.`,
      );
    }
    frozenBundle = bundle;
  }
  return previewUrl;
}
