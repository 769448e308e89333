import {View} from 'react-native';

import {AnalysisOverlay} from 'components/AnalysisOverlay';
import {KeyPositionChips} from 'components/KeyPositionChips';
import {TaskSheet} from 'components/TaskSheet';
import type {VideoWorkspaceProps} from 'components/VideoWorkspace';
import {pauseAtFrame} from 'features/playback/framePosition';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';

import {LayerToggles} from './LayerToggles';
import {ModePrompt} from './ModePrompt';
import {PowerPointLegend} from './PowerPointLegend';
import {styles} from './styles';
import {TempoPill} from './TempoPill';
import {EditTraceChip, TargetSwitch, TraceActions} from './TraceTools';

type AnalysisSlots = Pick<
  VideoWorkspaceProps,
  | 'renderOverlay'
  | 'topControls'
  | 'bottomControls'
  | 'timelineHeader'
  | 'sliderMarks'
  | 'isRetimed'
>;

/** The props that put an analysis and its controls into a `VideoWorkspace`. */
export function createAnalysisSlots(analysis: SwingAnalysis): AnalysisSlots {
  const {mode, player, keyPositions, layers} = analysis;
  const {isRetimed} = analysis.timing;
  if (analysis.status === 'unavailable') {
    return {isRetimed};
  }
  const isViewing = mode === 'viewing';
  return {
    isRetimed,
    renderOverlay: layout => (
      <AnalysisOverlay analysis={analysis} {...layout} />
    ),
    sliderMarks: Object.values(keyPositions ?? {}).map(time => time.frameIndex),
    topControls: (
      <>
        {isViewing && (
          <View style={styles.wrappingRow}>
            <TempoPill analysis={analysis} />
            {analysis.canEdit && layers.trace && (
              <EditTraceChip analysis={analysis} />
            )}
          </View>
        )}
        {isViewing && layers.powerPoint && (
          <PowerPointLegend analysis={analysis} />
        )}
        {(mode === 'placingMarker' || mode === 'editingTrace') && (
          <TargetSwitch analysis={analysis} />
        )}
        <TaskSheet {...analysis.taskSheetProps} />
      </>
    ),
    bottomControls: (
      <>
        {isViewing && <LayerToggles analysis={analysis} />}
        {mode === 'editingTrace' && <TraceActions analysis={analysis} />}
      </>
    ),
    timelineHeader: isViewing ? (
      <KeyPositionChips
        player={player}
        keyPositions={keyPositions}
        onSelect={name =>
          keyPositions && pauseAtFrame(player, keyPositions[name].frameIndex)
        }
      />
    ) : (
      <ModePrompt analysis={analysis} />
    ),
  };
}
