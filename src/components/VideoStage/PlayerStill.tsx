import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {useFrameStill} from 'hooks/useFrameStill';
import {usePlayerState} from 'hooks/usePlayerState';
import {useState} from 'react';
import {Image, View} from 'react-native';
import {styles} from './styles';

const STILL_SIDE_PX = 1280;

type Props = {video: VideoFile; player: Player; isMirrored: boolean};

/** The player's frame as a decoded image. During playback it skips the frames that it cannot decode in time. */
export function PlayerStill({video, player, isMirrored}: Props) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const still = useFrameStill(video, frameIndex, STILL_SIDE_PX);
  // An Image is blank while its source loads, so the previous still stays under the new one.
  const [loadedUri, setLoadedUri] = useState<string>();
  const uris = still ? [...new Set([loadedUri ?? still.uri, still.uri])] : [];
  return (
    <View
      testID="frame-still"
      style={[styles.fill, isMirrored && styles.mirrored]}>
      {uris.map(uri => (
        <Image
          key={uri}
          source={{uri}}
          fadeDuration={0}
          resizeMethod="scale"
          resizeMode="stretch"
          onLoad={() => setLoadedUri(uri)}
          style={styles.still}
        />
      ))}
    </View>
  );
}
