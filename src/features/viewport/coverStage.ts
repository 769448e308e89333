import type {Size} from 'features/geometry/types';

/** The smallest size with the picture's shape that covers `stageSize`. */
export function coverStage(pictureSize: Size, stageSize: Size): Size {
  const scale = Math.max(
    stageSize.width / pictureSize.width,
    stageSize.height / pictureSize.height,
  );
  return {width: pictureSize.width * scale, height: pictureSize.height * scale};
}
