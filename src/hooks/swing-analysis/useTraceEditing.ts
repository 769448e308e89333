import {useState} from 'react';

import {addMarker, moveTracePoint} from 'features/analysis/traceEdits';
import {
  getSwingPoints,
  listBreakFrameIndexes,
} from 'features/analysis/traceLine';
import type {Trace, TraceTarget} from 'features/analysis/videoAnalysis';
import type {Point} from 'features/geometry/types';
import {getFramePosition, pauseAtFrame} from 'features/playback/framePosition';
import {traceSwing} from 'features/swing-trace/traceSwing';
import {t} from 'i18n';
import {useServices} from 'services/ServicesContext';

import type {EditingContext} from './types';

export function useTraceEditing(context: EditingContext) {
  const {analysis, player, runTask, updateAnalysis, setMode} = context;
  const {traces, keyPositions} = analysis;
  const {workerRuntime} = useServices();
  const [target, setTarget] = useState<TraceTarget>('clubHead');
  /** The break that the user was last asked about. Earlier ones are not asked again. */
  const [breakFrameIndex, setBreakFrameIndex] = useState(-1);
  const trace = traces[target];

  function saveTrace(changed: Trace | null) {
    updateAnalysis(current => ({
      ...current,
      traces: {...current.traces, [target]: changed},
    }));
  }

  function finishTrace(finished: Trace | null) {
    const last = finished && getSwingPoints(finished, keyPositions).at(-1);
    if (last) {
      pauseAtFrame(player, last.frameIndex);
    }
    setMode('viewing');
  }

  function goToNextBreak(current: Trace | null, afterFrameIndex: number) {
    const next = (
      current ? listBreakFrameIndexes(current, keyPositions) : []
    ).find(frameIndex => frameIndex > afterFrameIndex);
    if (next === undefined) {
      finishTrace(current);
      return;
    }
    setBreakFrameIndex(next);
    pauseAtFrame(player, next);
    setMode('reseeding');
  }

  function startMarker() {
    setBreakFrameIndex(-1);
    player.pause();
    setMode('placingMarker');
  }

  /** Opens a target's trace for editing, or asks for its first marker. */
  function openTarget(opened: TraceTarget) {
    setTarget(opened);
    if (traces[opened]) {
      player.pause();
      setMode('editingTrace');
      return;
    }
    startMarker();
    const {frameIndex} = player.getState();
    if (keyPositions && frameIndex < keyPositions.address.frameIndex) {
      player.seekToFrame(keyPositions.address.frameIndex);
    }
  }

  async function placeMarker(point: Point) {
    player.pause();
    const markers = addMarker(trace?.markers ?? [], {
      ...point,
      ...getFramePosition(player),
    });
    setMode('working');
    const points = await runTask(
      t(`analysis.trace.running.${target}`),
      (source, options) =>
        traceSwing(source, workerRuntime, {
          ...options,
          target,
          markers,
          knownSwing: analysis,
        }),
    );
    if (points) {
      saveTrace({markers, points});
      goToNextBreak({markers, points}, breakFrameIndex);
    } else {
      setMode('viewing');
    }
  }

  return {
    target,
    trace,
    openTarget,
    startMarker,
    placeMarker,
    skipBreak: () => goToNextBreak(trace, breakFrameIndex),
    finishTrace: () => finishTrace(trace),
    movePoint(frameIndex: number, position: Point) {
      saveTrace(trace && moveTracePoint(trace, frameIndex, position));
    },
    deleteTrace() {
      saveTrace(null);
      setMode('viewing');
    },
  };
}
