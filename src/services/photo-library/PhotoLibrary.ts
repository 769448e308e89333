export type PickedFile = {
  /** Temporary FileStore path. The caller moves or removes the file. */
  path: string;
  /** The name in the photo library, if the system reveals it. */
  fileName?: string;
};

/** The system pickers need no permission. Saving does, on iOS. */
export type PhotoLibrary = {
  /** Empty if the user cancels. */
  pickVideos(): Promise<PickedFile[]>;
  /** A JPEG with no location metadata, scaled to fit `maxSidePx`. Undefined if the user cancels. */
  pickImage(maxSidePx: number): Promise<PickedFile | undefined>;
  saveFile(path: string): Promise<void>;
};
