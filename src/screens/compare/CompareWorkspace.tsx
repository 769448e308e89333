import {KeyPositionChips} from 'components/KeyPositionChips';
import {PlaybackControls} from 'components/PlaybackControls';
import {WorkspaceLayout} from 'components/WorkspaceLayout';
import {CompareHeader} from './CompareHeader';
import {CompareStage} from './CompareStage';
import {GhostOpacitySlider} from './GhostOpacitySlider';
import {ImpactReadout} from './ImpactReadout';
import type {CompareSources, PaneName} from './types';
import {useCompareViewModel} from './useCompareViewModel';

type Props = CompareSources & {onReplace: (paneName: PaneName) => void};

export function CompareWorkspace({onReplace, ...sources}: Props) {
  const viewModel = useCompareViewModel(sources);
  const {player, keyPositions, editor, timing} = viewModel.controlledPane;
  return (
    <WorkspaceLayout
      header={<CompareHeader viewModel={viewModel} />}
      stage={<CompareStage viewModel={viewModel} onReplace={onReplace} />}
      timelineHeader={
        <>
          {viewModel.isGhostShown && (
            <GhostOpacitySlider
              opacity={viewModel.ghostOpacity}
              onChange={viewModel.setGhostOpacity}
            />
          )}
          <KeyPositionChips
            player={player}
            keyPositions={viewModel.hasKeyPositions ? keyPositions : null}
            onSelect={viewModel.jumpToPosition}
          />
        </>
      }
      controls={
        <PlaybackControls
          player={player}
          isRetimed={timing.isRetimed}
          positionFrameIndexes={Object.values(keyPositions ?? {}).map(
            position => position.frameIndex,
          )}
          annotatedFrameIndexes={editor.drawings.map(
            drawing => drawing.frameIndex,
          )}
          readout={
            keyPositions && (
              <ImpactReadout
                isRetimed={timing.isRetimed}
                player={player}
                keyPositions={keyPositions}
              />
            )
          }
        />
      }
    />
  );
}
