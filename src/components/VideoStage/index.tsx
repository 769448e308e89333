import {DrawingStage, type DrawingStageProps} from 'components/DrawingStage';
import {ErrorState} from 'components/ErrorState';
import {alignDrawings} from 'features/drawing/frameDrawings';
import {getPoseFrameIndexes} from 'features/drawing/visibility';
import type {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Backdrop} from './Backdrop';
import {PlayerPicture} from './PlayerPicture';
import {PlayerStill} from './PlayerStill';
import {styles} from './styles';

export type VideoStageProps = Pick<
  DrawingStageProps,
  | 'editor'
  | 'backgroundDrawings'
  | 'renderOverlay'
  | 'isMirrored'
  | 'defaultFraming'
  | 'onTouchStart'
> & {
  video: VideoFile;
  player: Player;
  isMuted?: boolean;
  /** Set if another video is on screen beside this one. */
  hasAdjacentVideo?: boolean;
  /** Makes this stage a translucent ghost that can be lined up with the video under it. */
  ghostOpacity?: number;
};

/** A drawing stage whose picture and frame come from a player. */
export function VideoStage({
  video,
  player,
  backgroundDrawings,
  isMirrored = false,
  isMuted = false,
  hasAdjacentVideo = false,
  ghostOpacity,
  ...stageProps
}: VideoStageProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [error, setError] = useState<MediaError | null>(null);
  const isGhost = ghostOpacity !== undefined;
  const {drawings} = stageProps.editor;
  const alignedDrawings = useMemo(
    () => alignDrawings(backgroundDrawings ?? [], video.frameTable),
    [backgroundDrawings, video.frameTable],
  );
  const poseFrameIndexes = useMemo(
    () => getPoseFrameIndexes([...alignedDrawings, ...drawings]),
    [alignedDrawings, drawings],
  );
  // All frames without a protractor or a dial look the same, so moving between them renders nothing.
  const poseFrameIndex = usePlayerState(player, ({frameIndex}) =>
    poseFrameIndexes.has(frameIndex) ? frameIndex : null,
  );
  const pictureProps = {video, player, isMirrored};

  if (error) {
    return (
      <View style={styles.stage}>
        <ErrorState
          title={t('analyser.playback.errorTitle')}
          message={describeMediaError(error)}
          onRetry={() => setError(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.stage}>
      {!isGhost && <Backdrop video={video} />}
      <DrawingStage
        {...stageProps}
        pictureSize={video.size}
        picture={
          <View
            collapsable={false}
            style={[styles.fill, {opacity: ghostOpacity ?? 1}]}>
            <PlayerPicture
              {...pictureProps}
              isMuted={isMuted}
              isOverlapping={isGhost || (hasAdjacentVideo && isZoomed)}
              onError={surfaceError => {
                player.pause();
                setError(surfaceError);
              }}
            />
          </View>
        }
        magnifiedPicture={<PlayerStill {...pictureProps} />}
        frameIndex={poseFrameIndex}
        backgroundDrawings={alignedDrawings}
        isMirrored={isMirrored}
        isFreelyMovable={isGhost}
        onZoomedChange={setIsZoomed}
        onEditStart={player.pause}
      />
    </View>
  );
}
