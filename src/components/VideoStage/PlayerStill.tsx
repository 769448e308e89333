import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {useFrameStill} from 'hooks/useFrameStill';
import {usePlayerState} from 'hooks/usePlayerState';
import {Image} from 'react-native';
import {styles} from './styles';

const STILL_SIDE_PX = 1280;

type Props = {video: VideoFile; player: Player; isMirrored: boolean};

/** The player's frame as a decoded image. During playback it skips the frames that it cannot decode in time. */
export function PlayerStill({video, player, isMirrored}: Props) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const still = useFrameStill(video, frameIndex, STILL_SIDE_PX);
  return (
    still && (
      <Image
        testID="frame-still"
        source={{uri: still.uri}}
        fadeDuration={0}
        resizeMethod="scale"
        resizeMode="stretch"
        style={[styles.still, isMirrored && styles.mirrored]}
      />
    )
  );
}
