import {getPageItems} from 'data/api/api';
import {useListLibraryVideosInfiniteQuery} from 'data/api/videosApi';
import type {VideoCategory} from 'data/videos/videosSlice';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';
import {useLibraryVideoActions} from './useLibraryVideoActions';

export function useLibraryViewModel() {
  const navigation = useStackNavigation();
  const [category, setCategory] = useState<VideoCategory>('swing');
  const query = useListLibraryVideosInfiniteQuery({category});
  const videos = getPageItems(query.currentData);
  return {
    ...useLibraryVideoActions(),
    category,
    query,
    featuredVideo: videos.at(0),
    otherVideos: videos.slice(1),
    setCategory,
    openSearch: () => navigation.navigate('LibrarySearch'),
  };
}
