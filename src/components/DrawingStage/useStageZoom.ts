import {
  isSameZoom,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
} from 'features/viewport/zoom';
import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useFraming, type FramingOptions} from './useFraming';

const DOUBLE_TAP_SCALE = 2;
const MAX_DOUBLE_TAP_DISTANCE = 24;

type Options = FramingOptions & {
  isZoomEnabled: boolean;
  onZoomedChange?: (isZoomed: boolean) => void;
};

export type StageZoom = ReturnType<typeof useStageZoom>;

/** `liveZoom` follows the fingers on the UI thread. `settledZoom` is its value after the last gesture. */
export function useStageZoom({
  isZoomEnabled,
  onZoomedChange,
  ...options
}: Options) {
  const {fitted, stageSize, isFreelyMovable, defaultFraming} = options;
  const {defaultZoom, settledZoom, constrain, minScale, storeZoom} =
    useFraming(options);
  const liveZoom = useSharedValue(settledZoom);
  const [isPinching, setIsPinching] = useState(false);

  const applySettledZoom = useEffectEvent(() => liveZoom.set(settledZoom));
  useLayoutEffect(
    () => applySettledZoom(),
    [fitted, isFreelyMovable, defaultFraming],
  );

  const isZoomed = isPinching || !isSameZoom(settledZoom, NO_ZOOM);
  useEffect(() => onZoomedChange?.(isZoomed), [isZoomed, onZoomedChange]);

  const setLiveZoom = (zoom: Zoom) => {
    'worklet';
    liveZoom.set(constrain(zoom, fitted, stageSize));
  };

  const panPicture = (event: {changeX: number; changeY: number}) => {
    'worklet';
    setLiveZoom(translateZoom(liveZoom.get(), event.changeX, event.changeY));
  };

  const settleZoom = () => {
    'worklet';
    scheduleOnRN(storeZoom, liveZoom.get());
  };

  const pinchGesture = usePinchGesture({
    enabled: isZoomEnabled,
    onActivate: () => {
      scheduleOnRN(setIsPinching, true);
    },
    onUpdate: ({scaleChange, focalX: x, focalY: y}) => {
      setLiveZoom(scaleZoom(liveZoom.get(), scaleChange, {x, y}, minScale));
    },
    onDeactivate: () => {
      settleZoom();
      scheduleOnRN(setIsPinching, false);
    },
  });

  const twoFingerPanGesture = usePanGesture({
    enabled: isZoomEnabled,
    minPointers: 2,
    averageTouches: true,
    simultaneousWith: pinchGesture,
    onUpdate: panPicture,
    onDeactivate: settleZoom,
  });

  // `maxDistance` limits the movement within a tap, and not always the distance between the two.
  const firstTap = useSharedValue({x: 0, y: 0});
  const doubleTapGesture = useTapGesture({
    enabled: isZoomEnabled,
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onBegin: ({x, y}) => {
      firstTap.set({x, y});
    },
    onActivate: ({x, y}) => {
      const first = firstTap.get();
      if (Math.hypot(x - first.x, y - first.y) > MAX_DOUBLE_TAP_DISTANCE) {
        return;
      }
      const isWhole = isSameZoom(liveZoom.get(), NO_ZOOM);
      setLiveZoom(
        isWhole ? scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}) : NO_ZOOM,
      );
      settleZoom();
    },
  });

  return {
    liveZoom,
    settledZoom,
    isDefaultZoom: isSameZoom(settledZoom, defaultZoom),
    pinchGesture,
    twoFingerPanGesture,
    doubleTapGesture,
    panPicture,
    settleZoom,
    resetZoom() {
      liveZoom.set(defaultZoom);
      storeZoom(defaultZoom);
    },
  };
}
