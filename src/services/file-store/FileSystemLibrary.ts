import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

/** The part of react-native-fs that the FileStore uses. */
export type FileSystemLibrary = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'appendFile'
  | 'copyFile'
  | 'downloadFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'stopDownload'
  | 'unlink'
  | 'writeFile'
>;
