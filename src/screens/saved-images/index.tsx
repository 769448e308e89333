import Camera from 'lucide-react-native/icons/camera';
import {View} from 'react-native';

import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {VideoGrid} from 'components/VideoGrid';
import {t} from 'i18n';

import {ImageTile} from './ImageTile';
import {styles} from './styles';
import {useSavedImagesViewModel} from './useSavedImagesViewModel';

export function SavedImagesScreen() {
  const {images, refreshProps, openImage, openMyVideos} =
    useSavedImagesViewModel();
  const count = images.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('media.savedImages.title')}
          subtitle={
            count > 0 ? t('media.savedImages.count', {count}) : undefined
          }
        />
      }>
      {count > 0 ? (
        <VideoGrid
          {...refreshProps}
          items={images}
          ListHeaderComponent={<View style={styles.gridTop} />}
          renderCard={image => (
            <ImageTile image={image} onPress={() => openImage(image.id)} />
          )}
        />
      ) : (
        <EmptyState
          icon={Camera}
          title={t('media.savedImages.emptyTitle')}
          message={t('media.savedImages.emptyMessage')}
          action={{
            label: t('media.savedImages.openMyVideos'),
            onPress: openMyVideos,
          }}
        />
      )}
    </Screen>
  );
}
