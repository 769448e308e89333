import type {FileStore} from './FileStore';
import {createTemporaryPath} from './paths';

/** Runs `task` with an unused path, and removes whatever is at that path afterwards. */
export async function withTemporaryPath<Result>(
  fileStore: FileStore,
  extension: string,
  task: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = createTemporaryPath(extension);
  try {
    return await task(temporaryPath);
  } finally {
    await fileStore.remove(temporaryPath);
  }
}
