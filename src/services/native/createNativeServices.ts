import type {Services} from 'services';
import {createNativeWorkerRuntime} from 'services/worker-runtime/createNativeWorkerRuntime';
import {createNativeCaptureServices} from './createNativeCaptureServices';
import {createNativeMediaServices} from './createNativeMediaServices';
import {createNativeMonitorServices} from './createNativeMonitorServices';
import {createNativePlatformServices} from './createNativePlatformServices';

export function createNativeServices(): Services {
  const mediaServices = createNativeMediaServices();
  return {
    ...createNativePlatformServices(mediaServices.fileStore),
    ...mediaServices,
    ...createNativeCaptureServices(mediaServices),
    ...createNativeMonitorServices(),
    workerRuntime: createNativeWorkerRuntime(),
  };
}
