import type {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {PlayerStill} from './PlayerStill';
import {PlayerSurface} from './PlayerSurface';
import {styles} from './styles';
import {useMirroredCopy} from './useMirroredCopy';

type Props = {
  video: VideoFile;
  player: Player;
  isMuted: boolean;
  isMirrored: boolean;
  /** Set if the picture overlaps another video, as a ghost or by zoom. */
  isOverlapping: boolean;
  onError: (error: MediaError) => void;
};

/**
 * Android's SurfaceView cannot be flipped, blended or clipped against another
 * one. There, a mirror plays a flipped copy and an overlap shows decoded stills.
 */
export function PlayerPicture({
  video,
  isMirrored,
  isOverlapping,
  ...props
}: Props) {
  const {canTransformVideoSurface} = useServices();
  const isCopyRequired = isMirrored && !canTransformVideoSurface;
  const mirroredCopy = useMirroredCopy(video, isCopyRequired);
  const playedVideo = mirroredCopy ?? video;
  const isStillShown =
    (isOverlapping && !canTransformVideoSurface) ||
    (isCopyRequired && !mirroredCopy);

  return (
    <>
      <View
        // Without this, a change of style would move the native video view to another parent.
        collapsable={false}
        style={[
          isStillShown ? styles.collapsedSurface : styles.fill,
          isMirrored && canTransformVideoSurface && styles.mirrored,
        ]}>
        <PlayerSurface key={playedVideo.path} video={playedVideo} {...props} />
      </View>
      {isStillShown && (
        <PlayerStill
          video={video}
          player={props.player}
          isMirrored={isMirrored}
        />
      )}
    </>
  );
}
