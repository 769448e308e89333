import type {DownloadResultT} from '@dr.pogodin/react-native-fs';

import {MediaError, throwIfAborted} from 'features/media/mediaError';

import type {DownloadOptions, DownloadResponse} from './FileStore';
import type {FileSystemLibrary} from './FileSystemLibrary';
import {toMediaError} from './toMediaError';

const TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

export async function downloadFile(
  library: FileSystemLibrary,
  url: string,
  absolutePath: string,
  {headers, signal, onProgress}: DownloadOptions,
): Promise<DownloadResponse> {
  throwIfAborted(signal);
  let abort = () => {};
  const download = new Promise<DownloadResultT>((resolve, reject) => {
    const {jobId, promise} = library.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) => {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // On iOS, an interrupted download calls this and never settles its promise.
      resumable: () => reject(new Error('download was interrupted')),
    });
    promise.then(resolve, reject);
    abort = () => {
      library.stopDownload(jobId);
      reject(new MediaError('cancelled', 'download was aborted'));
    };
  });

  signal?.addEventListener('abort', abort);
  const result = await download
    .catch(error => {
      const {code, message} = toMediaError(error);
      const isLocalCause = code === 'cancelled' || code === 'diskFull';
      throw new MediaError(isLocalCause ? code : 'downloadFailed', message);
    })
    .finally(() => signal?.removeEventListener('abort', abort));

  if (result.statusCode < 200 || result.statusCode > 299) {
    throw new MediaError('downloadFailed', `status ${result.statusCode}`);
  }
  const headerEntries = Object.entries(result.headers ?? {});
  return {
    status: result.statusCode,
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
}
