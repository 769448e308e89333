import {PlaybackControls} from 'components/PlaybackControls';
import {ToolRail} from 'components/ToolRail';
import {VideoStage, type VideoStageProps} from 'components/VideoStage';
import {WorkspaceLayout} from 'components/WorkspaceLayout';
import {alignDrawings} from 'features/drawing/frameDrawings';
import {useLayoutSize} from 'hooks/useLayoutSize';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

/** Below this stage height, the rail's Save button reaches the bottom controls. */
const MIN_UNCOVERED_HEIGHT = 280;

export type VideoWorkspaceProps = Omit<
  VideoStageProps,
  'hasAdjacentVideo' | 'ghostOpacity' | 'onTouchStart'
> & {
  header: ReactNode;
  /** Floats over the top left of the stage. */
  topControls?: ReactNode;
  /** Floats over the bottom of the stage. */
  bottomControls?: ReactNode;
  /** The row above the slider. */
  timelineHeader?: ReactNode;
  /** Frame indexes to mark on the slider, besides the annotated frames. */
  sliderMarks?: readonly number[];
  /** Hides the time, which is not real time. */
  isRetimed?: boolean;
  /** Below the transport. */
  panel?: ReactNode;
  /** Hides the timeline header, the slider, the ruler and the transport. */
  areControlsHidden?: boolean;
};

/** A whole screen for studying one video: stage, tool rail and playback controls. */
export function VideoWorkspace({
  header,
  topControls,
  bottomControls,
  timelineHeader,
  sliderMarks,
  isRetimed,
  panel,
  areControlsHidden = false,
  ...stageProps
}: VideoWorkspaceProps) {
  const {player, editor, backgroundDrawings = []} = stageProps;
  const [stageSize, onStageLayout] = useLayoutSize();
  const isRailCovering =
    (editor.tool !== null || editor.selectedShapeId !== null) &&
    stageSize !== null &&
    stageSize.height < MIN_UNCOVERED_HEIGHT;
  const annotatedFrameIndexes = [
    ...alignDrawings(backgroundDrawings, player.frameTable),
    ...editor.drawings,
  ].map(drawing => drawing.frameIndex);

  return (
    <WorkspaceLayout
      header={header}
      hasToolRail={!editor.isReadOnly}
      stage={
        <View onLayout={onStageLayout} style={styles.stage}>
          <VideoStage {...stageProps} />
          <View style={styles.topControls}>{topControls}</View>
          {!isRailCovering && (
            <View style={styles.bottomControls}>{bottomControls}</View>
          )}
          {!editor.isReadOnly && <ToolRail editor={editor} />}
        </View>
      }
      timelineHeader={!areControlsHidden && timelineHeader}
      controls={
        !areControlsHidden && (
          <PlaybackControls
            player={player}
            isRetimed={isRetimed}
            positionFrameIndexes={sliderMarks}
            annotatedFrameIndexes={annotatedFrameIndexes}
          />
        )
      }
      panel={panel}
    />
  );
}
