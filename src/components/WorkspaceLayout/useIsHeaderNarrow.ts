import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, with enlarged text, and in landscape's side column. */
export function useIsHeaderNarrow(): boolean {
  const {width, height, fontScale} = useWindowDimensions();
  return width > height || width / fontScale < MIN_REGULAR_WIDTH;
}
