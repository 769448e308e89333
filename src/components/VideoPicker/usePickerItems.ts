import {getPageItems} from 'data/api/api';
import {useListReviewsInfiniteQuery} from 'data/api/reviewsApi';
import {useListLibraryVideosInfiniteQuery} from 'data/api/videosApi';
import {useAppSelector} from 'data/hooks';
import {selectVideos} from 'data/videos/videoSelectors';
import type {VideoReference} from 'features/video/videoReference';
import {formatRelativeTime} from 'i18n/format';
import {useServices} from 'services/ServicesContext';

export type PickerItem = {
  id: string;
  reference: VideoReference;
  title: string;
  subtitle: string;
  durationMs: number;
  thumbnailUri: string | null;
};

export function usePickerItems(source: VideoReference['kind']) {
  const {fileStore} = useServices();
  const videos = useAppSelector(selectVideos);
  const reviews = useListReviewsInfiniteQuery({}, {skip: source !== 'review'});
  const library = useListLibraryVideosInfiniteQuery(
    {},
    {skip: source !== 'library'},
  );

  const listItems: Record<typeof source, () => PickerItem[]> = {
    own: () =>
      videos.map(video => ({
        ...video,
        reference: {kind: 'own', videoId: video.id},
        subtitle: formatRelativeTime(video.createdAt),
        thumbnailUri:
          video.thumbnailPath && fileStore.getUri(video.thumbnailPath),
      })),
    // A coach has no thumbnail, and no video, of a cancelled review.
    review: () =>
      getPageItems(reviews.data)
        .filter(review => review.thumbUrl !== null)
        .map(review => ({
          ...review,
          reference: {kind: 'review', reviewId: review.id},
          subtitle: `${review.learner.nickname} · ${formatRelativeTime(review.createdAt)}`,
          thumbnailUri: review.thumbUrl,
        })),
    library: () =>
      getPageItems(library.data).map(video => ({
        ...video,
        reference: {kind: 'library', videoId: video.id},
        subtitle: video.coach?.nickname ?? video.credit ?? '',
        thumbnailUri: video.thumbUrl,
      })),
  };

  const query = {own: undefined, review: reviews, library}[source];
  return {items: listItems[source](), query};
}
