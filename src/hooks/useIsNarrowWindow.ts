import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on a regular one with enlarged text. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
