import {getPageItems} from 'data/api/api';
import {useListLibraryVideosInfiniteQuery} from 'data/api/videosApi';
import {useState} from 'react';
import {useLibraryVideoActions} from 'screens/library/useLibraryVideoActions';

export function useLibrarySearchViewModel() {
  const [searchText, setSearchText] = useState('');
  const query = useListLibraryVideosInfiniteQuery(
    {query: searchText},
    {skip: searchText === ''},
  );
  return {
    ...useLibraryVideoActions(),
    searchText,
    query,
    videos: getPageItems(query.currentData),
    setSearchText,
  };
}
