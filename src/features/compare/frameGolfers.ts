import type {VideoAnalysis} from 'features/analysis/videoAnalysis';
import type {Point, Size} from 'features/geometry/types';
import {WHOLE_PICTURE, type Framing} from 'features/viewport/framing';
import {clamp, fitPicture} from 'features/viewport/projection';
import {MAX_ZOOM_SCALE} from 'features/viewport/zoom';

export type PaneContent = {
  pictureSize: Size;
  golfer: VideoAnalysis['golfer'];
  ball: Point | null;
};

type Range = {min: number; max: number};

/** Lengths are in points, for the picture fitted to its pane. */
type Measurement = {
  fitted: Size;
  golferHeight: number;
  swingCenter: Point;
  /** The body and the ball, which stay in view at any zoom. */
  bounds: {x: Range; y: Range};
};

// These lengths are in golfer heights, from the golfer's center near the chest.
const SWING_SIZE: Size = {width: 1.5, height: 1.6};
const SWING_CENTER_OFFSET = 0.1;
const BODY_HALF_WIDTH = 0.4;
const HEAD_OFFSET = 0.3;
const FEET_OFFSET = 0.65;
const BALL_MARGIN = 0.06;

/** A smaller difference of two estimated heights is likelier to be their error than real. */
const HEIGHT_TOLERANCE_RATIO = 1.25;

function measureGolfer(
  {pictureSize, golfer, ball}: PaneContent,
  paneSize: Size,
): Measurement | null {
  if (!golfer) {
    return null;
  }
  const fitted = fitPicture(pictureSize, paneSize, false);
  const height = golfer.height * fitted.height;
  const x = golfer.center.x * fitted.width;
  const y = golfer.center.y * fitted.height;
  const ballX = ball ? ball.x * fitted.width : x;
  const ballY = ball ? ball.y * fitted.height : y;
  const margin = height * BALL_MARGIN;
  return {
    fitted,
    golferHeight: height,
    swingCenter: {x, y: y + height * SWING_CENTER_OFFSET},
    bounds: {
      x: {
        min: Math.min(x - height * BODY_HALF_WIDTH, ballX - margin),
        max: Math.max(x + height * BODY_HALF_WIDTH, ballX + margin),
      },
      y: {
        min: y - height * HEAD_OFFSET,
        max: Math.max(y + height * FEET_OFFSET, ballY + margin),
      },
    },
  };
}

function calculateMaxScale({bounds: {x, y}}: Measurement, paneSize: Size) {
  const scale = Math.min(
    paneSize.width / (x.max - x.min),
    paneSize.height / (y.max - y.min),
  );
  return clamp(scale, 1, MAX_ZOOM_SCALE);
}

/** Fills the pane if the body and the ball then stay in view, and otherwise shows the whole swing. */
function chooseScale(measurement: Measurement, paneSize: Size): number {
  const {fitted, golferHeight} = measurement;
  const maxScale = calculateMaxScale(measurement, paneSize);
  const swingScale = Math.min(
    paneSize.width / (golferHeight * SWING_SIZE.width),
    paneSize.height / (golferHeight * SWING_SIZE.height),
  );
  const fillScale = Math.max(
    paneSize.width / fitted.width,
    paneSize.height / fitted.height,
  );
  return clamp(swingScale, fillScale <= maxScale ? fillScale : 1, maxScale);
}

/** The position nearest to `center` from which `visibleLength` covers `range`. */
function keepRangeInView(center: number, range: Range, visibleLength: number) {
  return clamp(
    center,
    range.max - visibleLength / 2,
    range.min + visibleLength / 2,
  );
}

function createFraming(
  {fitted, swingCenter, bounds}: Measurement,
  scale: number,
  paneSize: Size,
): Framing {
  const x = keepRangeInView(swingCenter.x, bounds.x, paneSize.width / scale);
  const y = keepRangeInView(swingCenter.y, bounds.y, paneSize.height / scale);
  return {center: {x: x / fitted.width, y: y / fitted.height}, scale};
}

/** The scale at which `measurement` has about the size that `other` is shown at. */
function calculateMatchingScale(
  measurement: Measurement,
  other: Measurement,
  paneSize: Size,
): number {
  const ratio = other.golferHeight / measurement.golferHeight;
  const isWithinTolerance =
    Math.max(ratio, 1 / ratio) <= HEIGHT_TOLERANCE_RATIO;
  return chooseScale(other, paneSize) * (isWithinTolerance ? 1 : ratio);
}

/** The opening zoom of each pane, chosen together so that the golfers have similar sizes. */
export function frameGolfers(
  contents: readonly [PaneContent, PaneContent],
  paneSize: Size,
): Framing[] {
  const measurements = contents.map(content =>
    measureGolfer(content, paneSize),
  );
  return measurements.map((measurement, index) => {
    if (!measurement) {
      return WHOLE_PICTURE;
    }
    const other = measurements[1 - index] ?? measurement;
    const scale = clamp(
      calculateMatchingScale(measurement, other, paneSize),
      chooseScale(measurement, paneSize),
      calculateMaxScale(measurement, paneSize),
    );
    return createFraming(measurement, scale, paneSize);
  });
}
