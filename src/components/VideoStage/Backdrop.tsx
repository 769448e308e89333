import type {VideoFile} from 'features/media/videoFile';
import {useFrameStill} from 'hooks/useFrameStill';
import {Image, View} from 'react-native';
import {styles} from './styles';

const BACKDROP_SIDE_PX = 240;
const BLUR_RADIUS = 18;

/** Fills the letterbox with the video's own colours. */
export function Backdrop({video}: {video: VideoFile}) {
  const still = useFrameStill(video, 0, BACKDROP_SIDE_PX);
  return (
    <View aria-hidden style={styles.backdrop}>
      {still && (
        <Image
          source={{uri: still.uri}}
          blurRadius={BLUR_RADIUS}
          resizeMode="cover"
          style={styles.still}
        />
      )}
    </View>
  );
}
