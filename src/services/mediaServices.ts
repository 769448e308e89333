import type {FileStore} from 'services/file-store/FileStore';
import type {FrameReader} from 'services/frame-reader/FrameReader';
import type {PhotoLibrary} from 'services/photo-library/PhotoLibrary';
import type {ShareSheet} from 'services/share-sheet/ShareSheet';
import type {VideoEditor} from 'services/video-editor/VideoEditor';
import type {VideoSurface} from 'services/video-surface/VideoSurface';

export type MediaServices = {
  fileStore: FileStore;
  videoEditor: VideoEditor;
  frameReader: FrameReader;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  VideoSurface: VideoSurface;
  /** False on Android, whose SurfaceView ignores opacity, clipping and flips. */
  canTransformVideoSurface: boolean;
};
