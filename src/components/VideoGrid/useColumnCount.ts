import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 600;

/** A tablet shows one column more than a phone. */
export function useColumnCount(phoneColumnCount: number): number {
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return phoneColumnCount + (isTablet ? 1 : 0);
}
