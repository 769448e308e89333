import {useState} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ErrorState} from 'components/ErrorState';
import {FrameRuler} from 'components/PlaybackControls/FrameRuler';
import {PlayButton} from 'components/PlaybackControls/PlayButton';
import {StepButton} from 'components/PlaybackControls/StepButton';
import {ScreenHeader} from 'components/ScreenHeader';
import {SegmentedControl} from 'components/SegmentedControl';
import {TaskSheet} from 'components/TaskSheet';
import {PlayerSurface} from 'components/VideoStage/PlayerSurface';
import {WorkspaceLayout} from 'components/WorkspaceLayout';
import type {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import {
  countRangeFrames,
  getRangeDurationMs,
} from 'features/timeline/frameTable';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';

import {ClipStrip} from './ClipStrip';
import {styles} from './styles';
import {useClipViewModel} from './useClipViewModel';

export function ClipEditor({video}: {video: VideoFile}) {
  const viewModel = useClipViewModel(video);
  const {player, range, edge, maxDurationMs} = viewModel;
  const [playbackError, setPlaybackError] = useState<MediaError>();

  const seconds = (getRangeDurationMs(video.frameTable, range) / 1000).toFixed(
    2,
  );
  const length = [
    t('media.clip.seconds', {seconds}),
    maxDurationMs
      ? t('media.clip.reviewLimit', {seconds: maxDurationMs / 1000})
      : t('media.clip.frameCount', {count: countRangeFrames(range)}),
  ].join(' · ');

  const saveButton = (
    <View style={styles.saveButton}>
      <Button
        size="compact"
        label={t(
          maxDurationMs ? 'media.clip.saveForReview' : 'media.clip.save',
        )}
        onPress={viewModel.save}
      />
    </View>
  );

  const stage = playbackError ? (
    <ErrorState
      title={t('media.playable.errorTitle')}
      message={describeMediaError(playbackError)}
      onRetry={() => setPlaybackError(undefined)}
    />
  ) : (
    <PlayerSurface
      video={video}
      player={player}
      isMuted={false}
      onError={setPlaybackError}
    />
  );

  const controls = (
    <View style={styles.controls}>
      <ClipStrip
        video={video}
        player={player}
        range={range}
        edge={edge}
        onMoveEdge={viewModel.moveEdge}
      />
      <View style={styles.edges}>
        <SegmentedControl
          label={t('media.clip.editedEdge')}
          value={edge}
          onChange={viewModel.selectEdge}
          options={[
            {
              value: 'startFrameIndex',
              label: t('media.clip.start', {frameIndex: range.startFrameIndex}),
            },
            {
              value: 'endFrameIndex',
              label: t('media.clip.end', {frameIndex: range.endFrameIndex}),
            },
          ]}
        />
      </View>
      <FrameRuler player={player} />
      <View style={styles.transport}>
        <StepButton player={player} direction={-1} />
        <PlayButton player={player} />
        <StepButton player={player} direction={1} />
      </View>
    </View>
  );

  return (
    <>
      <WorkspaceLayout
        header={
          <ScreenHeader
            title={t('media.clip.title')}
            subtitle={length}
            actions={saveButton}
          />
        }
        stage={stage}
        controls={controls}
      />
      <TaskSheet {...viewModel.sheetProps} />
    </>
  );
}
