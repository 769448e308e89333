import type {ComponentType, Ref} from 'react';

import type {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';

export type VideoSurfaceHandle = {
  /** Resolves when the frame is shown, or after a timeout. Keep one call in flight. */
  seekToFrame(frameIndex: number): Promise<void>;
  /** Starts playback, or changes the rate of playback. */
  play(rate: number): void;
  pause(): void;
};

export type VideoSurfaceProps = {
  ref?: Ref<VideoSurfaceHandle>;
  video: VideoFile;
  isMuted?: boolean;
  /** The handle accepts calls from here on. Fires again when `video.path` changes. */
  onReady?: () => void;
  /** Fires during playback only. */
  onProgress?: (timeMs: number) => void;
  onEnd?: () => void;
  onError?: (error: MediaError) => void;
  testID?: string;
};

/** Fills its parent and shows the whole picture. Starts paused. */
export type VideoSurface = ComponentType<VideoSurfaceProps>;
