import type {
  DownloadFileOptionsT,
  DownloadResultT,
} from '@dr.pogodin/react-native-fs';

import {createNodeFileSystem} from '../../../dev/node/nodeFileSystem';
import {downloadFile} from './downloadFile';
import type {FileSystemLibrary} from './FileSystemLibrary';

const url = 'http://127.0.0.1/video.mp4';
const neverSettles = new Promise<DownloadResultT>(() => {});

function createLibrary(
  start: (options: DownloadFileOptionsT) => Promise<DownloadResultT>,
): FileSystemLibrary {
  return {
    ...createNodeFileSystem('/unused'),
    downloadFile: options => ({jobId: 7, promise: start(options)}),
    stopDownload: jest.fn(),
  };
}

it('returns the status, and the headers in lower case', async () => {
  const headers = {'Content-Range': 'bytes 0-1/9'};
  const library = createLibrary(async () => ({
    jobId: 7,
    statusCode: 206,
    bytesWritten: 2,
    headers,
  }));

  expect(await downloadFile(library, url, '/a', {})).toEqual({
    status: 206,
    headers: {'content-range': 'bytes 0-1/9'},
  });
});

it('rejects an error status, for which the library resolves', async () => {
  const library = createLibrary(async () => ({
    jobId: 7,
    statusCode: 403,
    bytesWritten: 0,
  }));

  await expect(downloadFile(library, url, '/a', {})).rejects.toMatchObject({
    code: 'downloadFailed',
  });
});

it('rejects an interrupted download, which iOS never settles', async () => {
  const library = createLibrary(({resumable}) => {
    resumable?.({jobId: 7});
    return neverSettles;
  });

  await expect(downloadFile(library, url, '/a', {})).rejects.toMatchObject({
    code: 'downloadFailed',
  });
});

it('stops the job when the signal is aborted', async () => {
  const library = createLibrary(() => neverSettles);
  const controller = new AbortController();

  const download = downloadFile(library, url, '/a', {
    signal: controller.signal,
  });
  controller.abort();

  await expect(download).rejects.toMatchObject({code: 'cancelled'});
  expect(library.stopDownload).toHaveBeenCalledWith(7);
});
