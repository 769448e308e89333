import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {FrameDrawing} from 'features/drawing/types';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {useFrameStill} from 'hooks/useFrameStill';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {FlatList, Image, StyleSheet, View} from 'react-native';
import {styles} from '../styles';

const STILL_SIDE_PX = 240;

type CommonProps = {
  video: VideoFile;
  player: Player;
  onSelect: (frameIndex: number) => void;
};

function MarkedFrame({
  video,
  player,
  onSelect,
  frameIndex,
  index,
}: CommonProps & {frameIndex: number; index: number}) {
  const still = useFrameStill(video, frameIndex, STILL_SIDE_PX);
  const isCurrent = usePlayerState(
    player,
    state => state.frameIndex === frameIndex,
  );
  return (
    <Touchable
      aria-label={t('reviews.markedFrame', {number: index + 1})}
      onPress={() => onSelect(frameIndex)}
      style={[styles.markedFrame, isCurrent && styles.currentMarkedFrame]}>
      {still && (
        <Image
          aria-hidden
          source={{uri: still.uri}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

export function MarkedFrames({
  drawings,
  ...commonProps
}: CommonProps & {drawings: readonly FrameDrawing[]}) {
  return (
    <View style={styles.markedFrames}>
      <FlatList
        horizontal
        data={drawings}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={drawing => String(drawing.frameIndex)}
        renderItem={({item, index}) => (
          <MarkedFrame
            {...commonProps}
            frameIndex={item.frameIndex}
            index={index}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.markedFrameList}
      />
      <Text variant="caption" tone="muted" style={styles.markedFrameCount}>
        {t('reviews.markedFrames', {count: drawings.length})}
      </Text>
    </View>
  );
}
