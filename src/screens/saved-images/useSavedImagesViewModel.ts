import {usePullChanges} from 'hooks/usePullChanges';
import {useSavedImages} from 'hooks/useSavedImages';
import {useStackNavigation} from 'navigation/hooks';

export function useSavedImagesViewModel() {
  const navigation = useStackNavigation();
  return {
    images: useSavedImages(),
    refreshProps: usePullChanges(),
    openImage: (imageId: string) =>
      navigation.navigate('SavedImage', {imageId}),
    openMyVideos: () => navigation.popTo('Tabs', {screen: 'MyVideos'}),
  };
}
