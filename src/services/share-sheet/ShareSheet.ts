export type SharedFile = {
  /** FileStore path of an MP4, a JPEG or a CSV file that has no location metadata. */
  path: string;
  /** Becomes the file name that the recipient sees. */
  title: string;
};

/** Both methods also resolve when the user dismisses the sheet. */
export type ShareSheet = {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
};
