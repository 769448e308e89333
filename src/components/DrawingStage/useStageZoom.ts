import type {Size} from 'features/geometry/types';
import type {Projection} from 'features/viewport/projection';
import {
  constrainFreeZoom,
  constrainZoom,
  isZoomed,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
} from 'features/viewport/zoom';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MIN_FREE_SCALE = 0.4;
const DOUBLE_TAP_SCALE = 2;
const MAX_DOUBLE_TAP_DISTANCE = 24;

type Options = {
  fitted: Projection;
  stageSize: Size;
  isZoomEnabled: boolean;
  isFreelyMovable: boolean;
  onZoomedChange?: (isZoomed: boolean) => void;
};

export type StageZoom = ReturnType<typeof useStageZoom>;

/** `liveZoom` follows the fingers on the UI thread. `settledZoom` is its value after the last gesture. */
export function useStageZoom({
  fitted,
  stageSize,
  isZoomEnabled,
  isFreelyMovable,
  onZoomedChange,
}: Options) {
  const liveZoom = useSharedValue(NO_ZOOM);
  const [settledZoom, setSettledZoom] = useState(NO_ZOOM);

  function reportZoomStart() {
    onZoomedChange?.(true);
  }

  function storeZoom(zoom: Zoom) {
    setSettledZoom(zoom);
    onZoomedChange?.(isZoomed(zoom));
  }

  function resetZoom() {
    liveZoom.set(NO_ZOOM);
    storeZoom(NO_ZOOM);
  }

  const setLiveZoom = (zoom: Zoom) => {
    'worklet';
    const constrain = isFreelyMovable ? constrainFreeZoom : constrainZoom;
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
      scheduleOnRN(reportZoomStart);
    },
    onUpdate: ({scaleChange, focalX: x, focalY: y}) => {
      const minScale = isFreelyMovable ? MIN_FREE_SCALE : 1;
      setLiveZoom(scaleZoom(liveZoom.get(), scaleChange, {x, y}, minScale));
    },
    onDeactivate: settleZoom,
  });

  const twoFingerPanGesture = usePanGesture({
    enabled: isZoomEnabled,
    minPointers: 2,
    averageTouches: true,
    simultaneousWith: pinchGesture,
    onUpdate: event => {
      if (event.numberOfPointers > 1) {
        panPicture(event);
      }
    },
    onDeactivate: settleZoom,
  });

  const doubleTapGesture = useTapGesture({
    enabled: isZoomEnabled,
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      const zoom = liveZoom.get();
      setLiveZoom(
        isZoomed(zoom) ? NO_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, {x, y}),
      );
      settleZoom();
    },
  });

  // The offsets are in points, so they are wrong for a stage of another size.
  const onLayoutChange = useEffectEvent(resetZoom);
  useEffect(() => onLayoutChange(), [stageSize, isFreelyMovable]);

  return {
    liveZoom,
    settledZoom,
    pinchGesture,
    twoFingerPanGesture,
    doubleTapGesture,
    panPicture,
    settleZoom,
    resetZoom,
  };
}
