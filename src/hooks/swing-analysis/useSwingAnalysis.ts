import {useMemo, useState} from 'react';

import type {
  AnalysisLayer,
  AnalysisLayers,
} from 'features/analysis/analysisScene';
import {correctKeyPosition} from 'features/analysis/keyPositions';
import type {KeyPositionName} from 'features/analysis/videoAnalysis';
import {fitTrajectory} from 'features/ball-trajectory/fitTrajectory';
import type {VideoFile} from 'features/media/videoFile';
import {pauseAtFrame} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import type {VideoReference} from 'features/video/videoReference';
import {useVideoTiming} from 'hooks/useVideoTiming';

import {createBallEditing} from './createBallEditing';
import type {AnalysisMode} from './types';
import {useAnalysisTask} from './useAnalysisTask';
import {useStoredAnalysis} from './useStoredAnalysis';
import {useTraceEditing} from './useTraceEditing';

type Options = {
  reference: VideoReference;
  video: VideoFile;
  player: Player;
  /** A review's analysis is always read-only. */
  isReadOnly?: boolean;
};

export type SwingAnalysis = ReturnType<typeof useSwingAnalysis>;

/** The state and the actions behind the analysis components of one video. */
export function useSwingAnalysis({
  reference,
  video,
  player,
  ...options
}: Options) {
  const isReadOnly = options.isReadOnly === true || reference.kind === 'review';
  const {analysis, status, updateAnalysis, retryDetection} = useStoredAnalysis(
    reference,
    video.frameTable,
  );
  const timing = useVideoTiming(reference, video, analysis.keyPositions);
  const {runTask, sheetProps} = useAnalysisTask(video);
  const [mode, setMode] = useState<AnalysisMode>('viewing');
  const [choices, setChoices] = useState({
    trace: true,
    ballFlight: false,
    powerPoint: false,
  });
  const chooseLayer = (layer: AnalysisLayer, isOn: boolean) =>
    setChoices(current => ({...current, [layer]: isOn}));

  const context = {analysis, player, runTask, updateAnalysis, setMode};
  const traceEditing = useTraceEditing(context);
  const ballEditing = createBallEditing(context, () =>
    chooseLayer('ballFlight', true),
  );

  const {ball, traces, keyPositions} = analysis;
  const hasTrace = (traces.clubHead ?? traces.hands) !== null;
  const hasBall = ball !== null;
  const hasFlight =
    hasBall && fitTrajectory(ball, video.size, ball.landingPoint) !== null;
  const layers: AnalysisLayers = useMemo(
    () => ({
      trace: choices.trace && hasTrace,
      ballFlight: choices.ballFlight && hasFlight,
      powerPoint: choices.powerPoint && hasBall,
    }),
    [choices, hasBall, hasFlight, hasTrace],
  );
  const canEdit = !isReadOnly && (status === 'ready' || status === 'failed');

  function toggleLayer(layer: AnalysisLayer) {
    chooseLayer(layer, !layers[layer]);
    if (layer === 'trace' && !hasTrace) {
      traceEditing.openTarget(traceEditing.target);
    } else if (layer !== 'trace' && !layers[layer] && ball) {
      pauseAtFrame(player, ball.departure.frameIndex);
      setMode(
        layer === 'ballFlight' && !hasFlight ? 'placingLanding' : 'viewing',
      );
    }
  }

  return {
    player,
    video,
    document: analysis,
    keyPositions,
    status,
    timing,
    canEdit,
    mode,
    layers,
    availableLayers: {
      trace: hasTrace || canEdit,
      ballFlight: hasFlight || (hasBall && canEdit),
      powerPoint: hasBall,
    } satisfies AnalysisLayers,
    traceEditing,
    ballEditing,
    taskSheetProps: sheetProps,
    toggleLayer,
    retryDetection,
    stopEditing: () => setMode('viewing'),
    setKeyPositionHere(name: KeyPositionName) {
      const {frameIndex} = player.getState();
      updateAnalysis(current => ({
        ...current,
        keyPositions: correctKeyPosition(
          current.keyPositions,
          name,
          frameIndex,
          video.frameTable,
        ),
      }));
    },
  };
}
