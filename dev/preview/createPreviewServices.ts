import type {Services} from 'services';
import {createInlineWorkerRuntime} from '../fakes/createInlineWorkerRuntime';
import {createPreviewCaptureServices} from './capture/createPreviewCaptureServices';
import {createPreviewMediaServices} from './media/createPreviewMediaServices';
import {createPreviewMonitorServices} from './monitor/createPreviewMonitorServices';
import {createPreviewPlatformServices} from './platform/createPreviewPlatformServices';
import type {PreviewContext} from './previewContext';

export async function createPreviewServices(context: PreviewContext) {
  const media = await createPreviewMediaServices(context);
  const platform = createPreviewPlatformServices(
    context,
    media.services.fileStore,
  );
  const capture = await createPreviewCaptureServices(context, {
    ...media.services,
    ...platform.services,
  });
  const monitor = await createPreviewMonitorServices(context);

  const services: Services = {
    ...platform.services,
    ...media.services,
    ...capture.services,
    ...monitor.services,
    workerRuntime: createInlineWorkerRuntime(),
  };
  const controls = {
    platform: platform.controls,
    media: media.controls,
    capture: capture.controls,
    monitor: monitor.controls,
  };
  return {services, controls};
}

export type PreviewControls = Awaited<
  ReturnType<typeof createPreviewServices>
>['controls'];
