import {uploadFile} from 'data/api/uploadFile';
import type {TaskOptions} from 'features/media/taskOptions';
import {createTemporaryPath, getExtension} from 'services/file-store/paths';
import type {Attempt} from './createAttempt';
import {uploadChanged, type Upload, type UploadName} from './outboxSlice';

export type Attachment = {
  name: UploadName;
  path: string;
  /** Writes the file's content to `outputPath`. Called if `path` does not exist. */
  produce?: (options: TaskOptions & {outputPath: string}) => Promise<void>;
};

async function storeUpload(
  attempt: Attempt,
  name: UploadName,
  upload?: Upload,
): Promise<void> {
  attempt.dispatch(uploadChanged({key: attempt.getItem().key, name, upload}));
  await attempt.flushStorage();
}

async function produceIfAbsent(
  attempt: Attempt,
  {name, path, produce}: Attachment,
): Promise<void> {
  const {fileStore} = attempt.services;
  if (!produce || (await fileStore.exists(path))) {
    return;
  }
  // A second encoding may differ from the first, so its upload starts again.
  await storeUpload(attempt, name, undefined);
  attempt.report({phase: 'preparing', progress: 0});
  // The temporary path keeps a file that a crash cut short away from `path`.
  const outputPath = createTemporaryPath(getExtension(path));
  await produce({
    outputPath,
    signal: attempt.signal,
    onProgress: progress => attempt.report({progress}),
  });
  await fileStore.move(outputPath, path);
}

/** Uploads one file of an item, resuming across attempts and restarts. Returns the upload ID. */
export async function uploadAttachment(
  attempt: Attempt,
  attachment: Attachment,
): Promise<string> {
  const {name, path} = attachment;
  const previous = attempt.getItem().uploads[name];
  if (previous?.isComplete) {
    return previous.id;
  }
  await produceIfAbsent(attempt, attachment);
  attempt.report({phase: 'sending', progress: 0});
  const id = await uploadFile({
    send: attempt.send,
    fileStore: attempt.services.fileStore,
    path,
    uploadId: attempt.getItem().uploads[name]?.id,
    onCreated: createdId =>
      storeUpload(attempt, name, {id: createdId, isComplete: false}),
    onProgress(progress) {
      // A thumbnail is too small to count as the item's progress.
      if (name !== 'thumbnail') {
        attempt.report({progress, failureCount: 0});
      }
    },
  });
  await storeUpload(attempt, name, {id, isComplete: true});
  return id;
}
