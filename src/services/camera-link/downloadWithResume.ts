import {MediaError} from 'features/media/mediaError';
import type {TaskOptions} from 'features/media/taskOptions';
import type {FileStore} from 'services/file-store/FileStore';
import {createTemporaryPath, getExtension} from 'services/file-store/paths';

export const CHUNK_SIZE_BYTES = 4 * 1024 * 1024;
const PARTIAL_CONTENT = 206;

type DownloadRequest = TaskOptions & {
  url: string;
  /** Holds the bytes received so far. It survives a failure or a cancellation. */
  partialPath: string;
};

function parseContentRange(header: string | undefined, offsetBytes: number) {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header ?? '');
  if (!match || Number(match[1]) !== offsetBytes) {
    throw new MediaError(
      'downloadFailed',
      `Content-Range=${header} does not start at offsetBytes=${offsetBytes}`,
    );
  }
  return {endBytes: Number(match[2]) + 1, totalBytes: Number(match[3])};
}

/**
 * Downloads to a temporary file, whose path it returns. It requests one range at
 * a time, because iOS discards the received bytes of an interrupted download.
 */
export async function downloadWithResume(
  fileStore: FileStore,
  {url, partialPath, signal, onProgress}: DownloadRequest,
): Promise<string> {
  const outputPath = createTemporaryPath(getExtension(partialPath));
  const chunkPath = createTemporaryPath('chunk');
  let offsetBytes = (await fileStore.exists(partialPath))
    ? await fileStore.getSizeBytes(partialPath)
    : 0;

  try {
    for (;;) {
      const {status, headers} = await fileStore.download(url, chunkPath, {
        signal,
        headers: {
          Range: `bytes=${offsetBytes}-${offsetBytes + CHUNK_SIZE_BYTES - 1}`,
        },
      });
      if (status !== PARTIAL_CONTENT) {
        // The server ignored the range and sent the whole file.
        await fileStore.move(chunkPath, outputPath);
        await fileStore.remove(partialPath);
        return outputPath;
      }
      const range = parseContentRange(headers['content-range'], offsetBytes);
      onProgress?.(range.endBytes / range.totalBytes);
      if (range.endBytes === range.totalBytes) {
        // Moving first means that `partialPath` never holds a complete file,
        // whose next range would be unsatisfiable.
        if (offsetBytes > 0) {
          await fileStore.move(partialPath, outputPath);
        }
        await fileStore.appendFile(chunkPath, outputPath);
        return outputPath;
      }
      await fileStore.appendFile(chunkPath, partialPath);
      offsetBytes = range.endBytes;
    }
  } finally {
    await fileStore.remove(chunkPath);
  }
}
