import type {Page} from '@playwright/test';

import {MediaError, type MediaErrorCode} from 'features/media/mediaError';
import type {TaskOptions} from 'features/media/taskOptions';
import type {FrameBatch} from 'services/frame-reader/FrameReader';

import type {ContractServices} from '../../dev/testing/media/contractSupport';

type ServiceName = keyof ContractServices;
type Call = {
  name: ServiceName;
  method: string;
  args: unknown[];
  isAborted: boolean;
};
type Outcome = {
  result?: unknown;
  batches?: FrameBatch[];
  code?: MediaErrorCode;
  message?: string;
};

/** Runs in the page. Functions and signals cannot cross into it, so it creates its own. */
async function callInPage({
  name,
  method,
  args,
  isAborted,
}: Call): Promise<Outcome> {
  const service = window.preview.media.services[name];
  const batches: FrameBatch[] = [];
  if (isAborted) {
    args[0] = {...Object(args[0]), signal: AbortSignal.abort()};
  }
  if (name === 'frameReader') {
    args[1] = (batch: FrameBatch) => batches.push(batch);
  }
  try {
    return {result: await Reflect.get(service, method)(...args), batches};
  } catch (error) {
    return {
      code: Object(error).code ?? 'processingFailed',
      message: String(error),
    };
  }
}

function createProxy<Name extends ServiceName>(
  page: Page,
  name: Name,
): ContractServices[Name] {
  const callMethod = async (method: string, args: unknown[]) => {
    const {signal, ...request}: TaskOptions = Object(args[0]);
    const outcome = await page.evaluate(callInPage, {
      name,
      method,
      args: name === 'fileStore' ? args : [request],
      isAborted: signal?.aborted ?? false,
    });
    if (outcome.code) {
      throw new MediaError(outcome.code, outcome.message ?? '');
    }
    outcome.batches?.forEach(batch =>
      (args[1] as (batch: FrameBatch) => void)(batch),
    );
    return outcome.result;
  };
  return new Proxy({} as ContractServices[Name], {
    get:
      (_target, method: string) =>
      (...args: unknown[]) =>
        callMethod(method, args),
  });
}

/** The asynchronous methods of the preview's media services, callable from a test. */
export function getPreviewMediaServices(page: Page): ContractServices {
  return {
    fileStore: createProxy(page, 'fileStore'),
    videoEditor: createProxy(page, 'videoEditor'),
    frameReader: createProxy(page, 'frameReader'),
  };
}
