import {writeFile} from 'node:fs/promises';

import type {DownloadFileOptionsT} from '@dr.pogodin/react-native-fs';

import type {FileSystemLibrary} from 'services/file-store/FileSystemLibrary';

async function download(
  jobId: number,
  {fromUrl, toFile, headers, progress}: DownloadFileOptionsT,
  signal: AbortSignal,
) {
  const response = await fetch(fromUrl, {headers, signal});
  const body = new Uint8Array(await response.arrayBuffer());
  const bytesWritten = body.length;
  if (response.ok) {
    await writeFile(toFile, body);
    progress?.({jobId, bytesWritten, contentLength: bytesWritten});
  }
  return {
    jobId,
    bytesWritten,
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
  };
}

export function createNodeDownloader(): Pick<
  FileSystemLibrary,
  'downloadFile' | 'stopDownload'
> {
  const controllers: AbortController[] = [];
  return {
    downloadFile: options => {
      const controller = new AbortController();
      const jobId = controllers.push(controller) - 1;
      return {jobId, promise: download(jobId, options, controller.signal)};
    },
    stopDownload: jobId => controllers[jobId]?.abort(),
  };
}
