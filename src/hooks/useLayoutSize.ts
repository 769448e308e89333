import type {Size} from 'features/geometry/types';
import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The last non-empty size of the view that receives the returned `onLayout`. Null before its first layout. */
export function useLayoutSize(): [
  size: Size | null,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}
