import type {Size} from 'features/geometry/types';
import {fitPicture} from 'features/viewport/projection';

export type PaneLayout = 'row' | 'column';

export const PANE_GAP = 2;

export function getPaneSize({width, height}: Size, layout: PaneLayout): Size {
  return layout === 'row'
    ? {width: (width - PANE_GAP) / 2, height}
    : {width, height: (height - PANE_GAP) / 2};
}

/** The layout that shows the two pictures larger. */
export function choosePaneLayout(
  pictureSizes: readonly Size[],
  stageSize: Size,
): PaneLayout {
  const sumPictureAreas = (paneSize: Size) =>
    pictureSizes
      .map(pictureSize => fitPicture(pictureSize, paneSize, false))
      .reduce((area, fitted) => area + fitted.width * fitted.height, 0);

  return sumPictureAreas(getPaneSize(stageSize, 'row')) >
    sumPictureAreas(getPaneSize(stageSize, 'column'))
    ? 'row'
    : 'column';
}
