import {Image, View} from 'react-native';

import type {ClipEdge} from 'features/clip/clipRange';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {
  countRangeFrames,
  type FrameRange,
  getFrameCount,
} from 'features/timeline/frameTable';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';

import {ClipHandle} from './ClipHandle';
import {styles} from './styles';
import {THUMBNAIL_COUNT, useStripThumbnails} from './useStripThumbnails';

type Props = {
  video: VideoFile;
  player: Player;
  range: FrameRange;
  edge: ClipEdge;
  onMoveEdge: (edge: ClipEdge, frameIndex: number) => void;
};

const HANDLE_SIDES = {startFrameIndex: 'start', endFrameIndex: 'end'} as const;
const EDGES: ClipEdge[] = ['startFrameIndex', 'endFrameIndex'];

function Playhead({player, frameWidth}: {player: Player; frameWidth: number}) {
  const frameIndex = usePlayerState(player, state =>
    state.isPlaying ? state.frameIndex : null,
  );
  return frameIndex === null ? null : (
    <View style={[styles.playhead, {left: frameIndex * frameWidth}]} />
  );
}

export function ClipStrip({video, player, range, edge, onMoveEdge}: Props) {
  const uris = useStripThumbnails(video);
  const [size, onLayout] = useLayoutSize();
  const frameCount = getFrameCount(video.frameTable);
  const frameWidth = (size?.width ?? 0) / frameCount;

  return (
    <View style={styles.strip}>
      <View aria-hidden onLayout={onLayout} style={styles.thumbnails}>
        {uris.map(uri => (
          <Image
            key={uri}
            testID="clip-thumbnail"
            source={{uri}}
            style={[styles.thumbnail, {width: `${100 / THUMBNAIL_COUNT}%`}]}
          />
        ))}
        <View style={styles.selectionRow}>
          <View
            style={[
              styles.excluded,
              {width: range.startFrameIndex * frameWidth},
            ]}
          />
          <View
            style={[
              styles.selection,
              {width: countRangeFrames(range) * frameWidth},
            ]}
          />
          <View style={[styles.excluded, styles.fill]} />
        </View>
        <Playhead player={player} frameWidth={frameWidth} />
      </View>
      {size &&
        EDGES.map(handleEdge => (
          <ClipHandle
            key={handleEdge}
            label={t(`media.clip.${HANDLE_SIDES[handleEdge]}Handle`)}
            side={HANDLE_SIDES[handleEdge]}
            frameIndex={range[handleEdge]}
            frameCount={frameCount}
            frameWidth={frameWidth}
            isSelected={handleEdge === edge}
            onMove={frameIndex => onMoveEdge(handleEdge, frameIndex)}
          />
        ))}
    </View>
  );
}
