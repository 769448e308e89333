import type {Video, VideoCategory} from 'data/videos/videosSlice';

export const SOURCE_FILTERS = ['all', 'phone', 'camera', 'clip'] as const;

export type VideoFilter = {
  category: VideoCategory | 'all';
  source: (typeof SOURCE_FILTERS)[number];
};

export const NO_FILTER: VideoFilter = {category: 'all', source: 'all'};

export function matchesFilter(
  video: Video,
  {category, source}: VideoFilter,
): boolean {
  return (
    (category === 'all' || video.category === category) &&
    (source === 'all' || video.source === source)
  );
}
