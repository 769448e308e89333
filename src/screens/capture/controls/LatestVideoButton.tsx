import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/hooks';
import {selectVideo, selectVideos} from 'data/videos/videoSelectors';
import {t} from 'i18n';
import {Image, View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {styles} from './styles';

export function LatestVideoButton({viewModel}: {viewModel: CaptureViewModel}) {
  const {fileStore} = useServices();
  const {latest, shotCount} = viewModel.shots;
  const shotVideo = useAppSelector(
    state => latest && selectVideo(state, latest.video.id),
  );
  const newestVideo = useAppSelector(state => selectVideos(state).at(0));
  const video = shotVideo ?? newestVideo;
  if (!video?.thumbnailPath) {
    return null;
  }
  const outcome = shotVideo && latest ? latest : {video};

  return (
    <Touchable
      aria-label={
        shotCount > 0
          ? t('capture.lastClip', {count: shotCount})
          : t('capture.lastVideo')
      }
      disabled={viewModel.isBusy}
      onPress={() => viewModel.navigation.openOutcome(outcome)}>
      <Image
        aria-hidden
        source={{uri: fileStore.getUri(video.thumbnailPath)}}
        style={styles.thumbnail}
      />
      {shotCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong">{shotCount}</Text>
        </View>
      )}
    </Touchable>
  );
}
