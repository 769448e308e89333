import Images from 'lucide-react-native/icons/images';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Video from 'lucide-react-native/icons/video';

import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {TabHeader} from 'components/TabHeader';
import {VideoActionSheet} from 'components/VideoActionSheet';
import {VideoGrid} from 'components/VideoGrid';
import {t} from 'i18n';

import {ImportStatus} from './ImportStatus';
import {OwnVideoCard} from './OwnVideoCard';
import {useMyVideosViewModel} from './useMyVideosViewModel';
import {VideoFilters} from './VideoFilters';

export function MyVideosScreen() {
  const viewModel = useMyVideosViewModel();
  const {videos, videoImport} = viewModel;
  const isImporting = videoImport.progress !== undefined;

  const importButton = (
    <IconButton
      variant="card"
      icon={Images}
      label={t('media.myVideos.import')}
      isDisabled={isImporting}
      onPress={videoImport.importVideos}
    />
  );
  const noMatches = (
    <EmptyState
      isInline
      icon={ListFilter}
      title={t('media.myVideos.noMatchTitle')}
      message={t('media.myVideos.noMatchMessage')}
      secondaryAction={{
        label: t('media.myVideos.clearFilters'),
        onPress: viewModel.clearFilter,
      }}
    />
  );
  const importAction = {
    label: t('media.myVideos.importFromPhotos'),
    onPress: videoImport.importVideos,
  };

  return (
    <Screen
      variant="tab"
      header={
        <TabHeader title={t('media.myVideos.title')} actions={importButton} />
      }>
      <ImportStatus videoImport={videoImport} />
      {viewModel.hasVideos ? (
        <>
          <VideoFilters
            filter={viewModel.filter}
            matchCount={videos.length}
            onChange={viewModel.setFilter}
          />
          <VideoGrid
            {...viewModel.refreshProps}
            items={videos}
            ListEmptyComponent={noMatches}
            renderCard={video => (
              <OwnVideoCard
                video={video}
                onPress={() => viewModel.openVideo(video.id)}
                onMorePress={() => viewModel.openMenu(video.id)}
              />
            )}
          />
        </>
      ) : (
        <EmptyState
          title={t('media.myVideos.emptyTitle')}
          message={t('media.myVideos.emptyMessage')}
          action={{
            label: t('media.myVideos.record'),
            icon: Video,
            onPress: viewModel.openCapture,
          }}
          secondaryAction={isImporting ? undefined : importAction}
        />
      )}
      <VideoActionSheet
        videoId={viewModel.menuVideoId}
        onClose={viewModel.closeMenu}
      />
    </Screen>
  );
}
