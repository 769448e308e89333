import type {Projection} from 'features/viewport/projection';
import type {ViewStyle} from 'react-native';

/** Positions a view exactly over the picture. */
export function getPictureStyle({x, y, width, height}: Projection): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
