import {
  choosePaneLayout,
  getPaneSize,
  type PaneLayout,
} from 'features/compare/paneLayout';
import {useDrawingTools} from 'hooks/useDrawingTools';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {useMemo, useState} from 'react';
import type {CompareSources, PaneName} from './types';
import {usePane} from './usePane';
import {usePaneFramings} from './usePaneFramings';
import {usePaneSync} from './usePaneSync';

export type CompareViewModel = ReturnType<typeof useCompareViewModel>;

export function useCompareViewModel(sources: CompareSources) {
  const tools = useDrawingTools();
  const first = usePane('first', sources.first, tools);
  const second = usePane('second', sources.second, tools);
  const sync = usePaneSync(first, second, sources.offsetMs);
  const [stageSize, onStageLayout] = useLayoutSize();
  const [chosenLayout, setChosenLayout] = useState<PaneLayout | null>(null);
  const [activePaneName, setActivePaneName] = useState<PaneName>('first');
  const [isSwapped, setIsSwapped] = useState(false);
  const [isGhostShown, setIsGhostShown] = useState(false);
  const [ghostOpacity, setGhostOpacity] = useState(0.5);
  const [isDrawing, setIsDrawing] = useState(false);

  const panes = {first, second};
  const activePane = panes[activePaneName];
  const bestLayout = stageSize
    ? choosePaneLayout([first.video.size, second.video.size], stageSize)
    : 'column';
  const layout = chosenLayout ?? bestLayout;
  const nextLayout: PaneLayout = layout === 'row' ? 'column' : 'row';
  const paneSize = useMemo(
    () =>
      stageSize && (isGhostShown ? stageSize : getPaneSize(stageSize, layout)),
    [stageSize, isGhostShown, layout],
  );
  const framings = usePaneFramings(first, second, paneSize);

  function activatePane(name: PaneName) {
    if (name !== activePaneName) {
      activePane.editor.selectShape(null);
      if (!sync.isLocked) {
        sync.pauseBoth();
      }
      setActivePaneName(name);
    }
  }

  return {
    ...sync,
    panes,
    framings,
    /** The pane that was touched last. The tool rail edits its drawings. */
    activePane,
    /** The pane that the slider, the ruler and the transport move. */
    controlledPane: sync.isLocked ? sync.leader : activePane,
    layout,
    nextLayout,
    isSwapped,
    isGhostShown,
    ghostOpacity,
    isDrawing,
    onStageLayout,
    activatePane,
    setGhostOpacity,
    swapPanes: () => setIsSwapped(!isSwapped),
    showNextLayout() {
      setChosenLayout(nextLayout);
      setIsGhostShown(false);
    },
    toggleGhost: () => setIsGhostShown(!isGhostShown),
    toggleDrawing() {
      activePane.editor.selectTool(isDrawing ? null : 'line');
      setIsDrawing(!isDrawing);
    },
  };
}
