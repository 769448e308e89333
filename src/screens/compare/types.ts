import type {VideoFile} from 'features/media/videoFile';
import type {VideoReference} from 'features/video/videoReference';

/** The name of the route parameter that holds a pane's video. */
export type PaneName = 'first' | 'second';

export type PaneSource = {
  reference: VideoReference;
  video: VideoFile;
  title: string;
};

export type CompareSources = Record<PaneName, PaneSource> & {
  /** The time in the second video minus the time in the first, if both recorded one swing. */
  offsetMs?: number;
};
