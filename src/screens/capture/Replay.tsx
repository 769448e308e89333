import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {fitPicture} from 'features/viewport/projection';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {usePlayableVideo} from 'hooks/usePlayableVideo';
import {t} from 'i18n';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import type {VideoSurfaceHandle} from 'services/video-surface/VideoSurface';
import {styles} from './styles';

const REPLAY_RATE = 0.5;

type Props = {videoId: string; onClose(): void};

/** Plays a saved shot once in slow motion, while auto-capture keeps watching. */
export function Replay({videoId, onClose}: Props) {
  const {VideoSurface} = useServices();
  const playable = usePlayableVideo({kind: 'own', videoId});
  const surface = useRef<VideoSurfaceHandle>(null);
  const [areaSize, onLayout] = useLayoutSize();
  const cardSize =
    playable.status === 'ready' &&
    areaSize &&
    fitPicture(playable.video.size, areaSize, false);

  return (
    <View onLayout={onLayout} style={styles.stageOverlay}>
      {cardSize && (
        <View
          testID="replay"
          style={[
            styles.replayCard,
            {width: cardSize.width, height: cardSize.height},
          ]}>
          <VideoSurface
            ref={surface}
            video={playable.video}
            isMuted
            onReady={() => surface.current?.play(REPLAY_RATE)}
            onEnd={onClose}
            onError={onClose}
          />
          <View style={styles.replayHeader}>
            <View style={styles.replayLabel}>
              <Text variant="captionStrong" numberOfLines={1}>
                {t('capture.replay.rate', {rate: REPLAY_RATE})}
              </Text>
            </View>
            <IconButton
              variant="scrim"
              icon={X}
              label={t('capture.replay.close')}
              onPress={onClose}
            />
          </View>
        </View>
      )}
    </View>
  );
}
