import {frameGolfers} from 'features/compare/frameGolfers';
import type {Size} from 'features/geometry/types';
import type {Framing} from 'features/viewport/framing';
import {useMemo} from 'react';
import {useServices} from 'services/ServicesContext';
import type {PaneName} from './types';
import type {Pane} from './usePane';

/** The opening zoom of both panes. Null shows their whole pictures. */
export function usePaneFramings(
  first: Pane,
  second: Pane,
  paneSize: Size | null,
): Record<PaneName, Framing> | null {
  const {canTransformVideoSurface} = useServices();
  return useMemo(() => {
    // Where a zoomed pane has to show stills, opening it zoomed would make playback jerky.
    if (!canTransformVideoSurface || !paneSize) {
      return null;
    }
    const framings = frameGolfers([first.content, second.content], paneSize);
    return {first: framings[0], second: framings[1]};
  }, [canTransformVideoSurface, first.content, second.content, paneSize]);
}
