import type {Size} from 'features/geometry/types';
import {fitPicture} from 'features/viewport/projection';

export type PaneLayout = 'row' | 'column';

/** The layout that shows the two pictures larger. */
export function choosePaneLayout(
  pictureSizes: readonly Size[],
  {width, height}: Size,
): PaneLayout {
  const sumPictureAreas = (paneSize: Size) =>
    pictureSizes
      .map(pictureSize => fitPicture(pictureSize, paneSize, false))
      .reduce((area, fitted) => area + fitted.width * fitted.height, 0);

  return sumPictureAreas({width: width / 2, height}) >
    sumPictureAreas({width, height: height / 2})
    ? 'row'
    : 'column';
}
