import {AnalysisOverlay} from 'components/AnalysisOverlay';
import {Chip} from 'components/Chip';
import {ToolRail} from 'components/ToolRail';
import {VideoStage} from 'components/VideoStage';
import type {PaneLayout} from 'features/compare/paneLayout';
import {t} from 'i18n';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {View, type ViewStyle} from 'react-native';
import {PaneControls} from './PaneControls';
import {styles} from './styles';
import type {PaneName} from './types';
import type {CompareViewModel} from './useCompareViewModel';

type Props = {
  viewModel: CompareViewModel;
  onReplace: (paneName: PaneName) => void;
};

/** Swapping reverses the direction, so that neither video view is remounted. */
function getDirectionStyle(layout: PaneLayout, isSwapped: boolean): ViewStyle {
  return {flexDirection: isSwapped ? `${layout}-reverse` : layout};
}

export function CompareStage({viewModel, onReplace}: Props) {
  const {layout, isSwapped, isGhostShown, isLocked, isDrawing} = viewModel;
  const panes = Object.values(viewModel.panes);
  const controlsLayout = isGhostShown ? 'row' : layout;
  const ghostPaneName = isSwapped ? 'first' : 'second';

  return (
    <View onLayout={viewModel.onStageLayout} style={styles.stage}>
      <View style={[styles.layer, getDirectionStyle(layout, isSwapped)]}>
        {panes.map(pane => {
          const isGhost = isGhostShown && pane.name === ghostPaneName;
          return (
            <View
              key={pane.name}
              testID={`${pane.name}-pane`}
              style={[
                isGhostShown ? styles.overlaidPane : styles.pane,
                isGhost && styles.ghostPane,
              ]}>
              <VideoStage
                hasAdjacentVideo
                isMuted
                video={pane.video}
                player={pane.player}
                editor={{...pane.editor, isReadOnly: !isDrawing}}
                backgroundDrawings={pane.reviewDrawings}
                renderOverlay={overlayLayout => (
                  <AnalysisOverlay
                    analysis={pane.analysis}
                    {...overlayLayout}
                  />
                )}
                defaultFraming={viewModel.framings?.[pane.name]}
                isMirrored={pane.isMirrored}
                ghostOpacity={isGhost ? viewModel.ghostOpacity : undefined}
                onTouchStart={() => viewModel.activatePane(pane.name)}
              />
            </View>
          );
        })}
      </View>
      <View
        style={[styles.layer, getDirectionStyle(controlsLayout, isSwapped)]}>
        {panes.map(pane => (
          <PaneControls
            key={pane.name}
            pane={pane}
            viewModel={viewModel}
            onReplace={() => onReplace(pane.name)}
          />
        ))}
      </View>
      <View
        style={[
          styles.syncArea,
          controlsLayout === 'row' && styles.bottomSyncArea,
          controlsLayout === 'row' && !isLocked && styles.raisedSyncArea,
        ]}>
        <Chip
          role="switch"
          variant="scrim"
          icon={isLocked ? Lock : LockOpen}
          label={t(`analyser.compare.${isLocked ? 'locked' : 'unlocked'}`)}
          accessibilityLabel={t('analyser.compare.syncLock')}
          isSelected={isLocked}
          onPress={viewModel.toggleLock}
        />
      </View>
      {isDrawing && <ToolRail editor={viewModel.activePane.editor} />}
    </View>
  );
}
