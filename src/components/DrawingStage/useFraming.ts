import type {Size} from 'features/geometry/types';
import {
  convertFramingToZoom,
  convertZoomToFraming,
  frameSubject,
  WHOLE_PICTURE,
  type Framing,
  type Subject,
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
  subject?: Subject | null;
};

/** The zoom between gestures. It is stored as a framing, so it survives a rotation or a mirror. */
export function useFraming({
  fitted,
  stageSize,
  isFreelyMovable,
  subject,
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
    const defaultFraming = subject
      ? frameSubject(subject, fitted, stageSize)
      : WHOLE_PICTURE;
    return {
      defaultZoom: toZoom(defaultFraming),
      settledZoom: toZoom(chosenFraming ?? defaultFraming),
    };
  }, [chosenFraming, constrain, fitted, minScale, stageSize, subject]);

  function storeZoom(zoom: Zoom) {
    setChosenFraming(
      isSameZoom(zoom, defaultZoom)
        ? null
        : convertZoomToFraming(zoom, fitted, stageSize),
    );
  }

  return {defaultZoom, settledZoom, constrain, minScale, storeZoom};
}
