import type {Size} from 'features/geometry/types';
import {
  convertFramingToZoom,
  convertZoomToFraming,
  WHOLE_PICTURE,
  type Framing,
} from 'features/viewport/framing';
import type {Projection} from 'features/viewport/projection';
import {
  constrainFreeZoom,
  constrainZoom,
  isSameZoom,
  type Zoom,
} from 'features/viewport/zoom';
import {useMemo, useState} from 'react';

const MIN_FREE_SCALE = 0.4;

export type FramingOptions = {
  fitted: Projection;
  stageSize: Size;
  isFreelyMovable: boolean;
  defaultFraming?: Framing;
};

/** The zoom between gestures. It is stored as a framing, so it survives a rotation or a mirror. */
export function useFraming({
  fitted,
  stageSize,
  isFreelyMovable,
  defaultFraming = WHOLE_PICTURE,
}: FramingOptions) {
  const [chosenFraming, setChosenFraming] = useState<Framing | null>(null);
  const constrain = isFreelyMovable ? constrainFreeZoom : constrainZoom;
  const minScale = isFreelyMovable ? MIN_FREE_SCALE : 1;

  const {defaultZoom, settledZoom} = useMemo(() => {
    const toZoom = ({center, scale}: Framing) =>
      constrain(
        convertFramingToZoom(
          {center, scale: Math.max(minScale, scale)},
          fitted,
          stageSize,
        ),
        fitted,
        stageSize,
      );
    return {
      defaultZoom: toZoom(defaultFraming),
      settledZoom: toZoom(chosenFraming ?? defaultFraming),
    };
  }, [chosenFraming, constrain, defaultFraming, fitted, minScale, stageSize]);

  function storeZoom(zoom: Zoom) {
    setChosenFraming(
      isSameZoom(zoom, defaultZoom)
        ? null
        : convertZoomToFraming(zoom, fitted, stageSize),
    );
  }

  return {defaultZoom, settledZoom, constrain, minScale, storeZoom};
}
