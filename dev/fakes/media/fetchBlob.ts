import {MediaError, throwIfAborted} from 'features/media/mediaError';
import type {
  DownloadOptions,
  DownloadResponse,
} from 'services/file-store/FileStore';

export async function fetchBlob(
  url: string,
  {headers, signal, onProgress}: DownloadOptions,
): Promise<DownloadResponse & {blob: Blob}> {
  try {
    const response = await fetch(url, {headers, signal, cache: 'no-store'});
    if (!response.ok || !response.body) {
      throw new Error(`status ${response.status}`);
    }
    const totalBytes = Number(response.headers.get('content-length'));
    const reader = response.body.getReader();
    const chunks: BlobPart[] = [];
    let receivedBytes = 0;
    for (
      let read = await reader.read();
      !read.done;
      read = await reader.read()
    ) {
      chunks.push(read.value);
      receivedBytes += read.value.length;
      if (totalBytes > 0) {
        onProgress?.(receivedBytes / totalBytes);
      }
    }
    return {
      blob: new Blob(chunks),
      status: response.status,
      headers: Object.fromEntries(response.headers),
    };
  } catch (error) {
    throwIfAborted(signal);
    throw new MediaError('downloadFailed', String(error));
  }
}
