import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import type {FrameRange} from 'features/timeline/frameTable';

export type EditRequest = TaskOptions & {video: VideoFile; outputPath: string};

export type StillRequest = EditRequest & {
  frameIndex: number;
  /** Scales the still down to fit. Absent for full resolution. */
  maxSidePx?: number;
  /** A transparent PNG, stretched over the picture. */
  overlayPath?: string;
};

/** A transparent PNG that is stretched over each frame of `range`. */
export type Overlay = {range: FrameRange; imagePath: string};

/**
 * Writes new files from a video. Stills are JPEG and videos are MP4. Every
 * output is upright as displayed and has no location metadata, and a video keeps
 * the interval between each pair of frames. A failed or cancelled call leaves
 * nothing at `outputPath`.
 */
export type VideoEditor = {
  /** A small picture near `frameIndex`. Faster than `extractStill`, and not exact. */
  createThumbnail(request: EditRequest & {frameIndex: number}): Promise<void>;
  extractStill(request: StillRequest): Promise<void>;
  /** Exactly the frames of `range`. */
  clip(request: EditRequest & {range: FrameRange}): Promise<void>;
  /** H.264 with the shorter side at most 1080 px. */
  createReviewRendition(request: EditRequest): Promise<void>;
  /**
   * Copies the picture without re-encoding. If an edit list hides the end, up to
   * three more frames remain, because visible frames are predicted from them.
   */
  copyWithoutMetadata(request: EditRequest): Promise<void>;
  /** `overlays` are in ascending order and do not overlap. */
  renderOverlays(
    request: EditRequest & {overlays: readonly Overlay[]},
  ): Promise<void>;
  /** Flips left and right as displayed. */
  mirror(request: EditRequest): Promise<void>;
};
