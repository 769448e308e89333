import {
  captureSettingsChanged,
  selectCaptureSettings,
} from 'data/capture/captureSlice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {NO_BALL, type BallReport} from 'features/auto-capture/ballReport';
import {DEFAULT_BALL_REGION} from 'features/ball-detection/ballRegion';
import type {Point} from 'features/geometry/types';
import {useEffect, useMemo} from 'react';
import type {Recorder} from 'services/recording/Recorder';

/**
 * The region that `recorder`'s camera watches, or null without one. A new
 * recorder means a new picture, so it gives a new region, which restarts the
 * detector instead of letting it see the ball vanish.
 */
export function useBallRegion(
  recorder: Recorder | null,
  onBallReport: (report: BallReport) => void,
) {
  const dispatch = useAppDispatch();
  const settingName =
    recorder?.source === 'camera' ? 'cameraBallCenter' : 'phoneBallCenter';
  const center = useAppSelector(selectCaptureSettings)[settingName];
  const region = useMemo(
    () => recorder && {...DEFAULT_BALL_REGION, center},
    [center, recorder],
  );

  useEffect(() => onBallReport(NO_BALL), [onBallReport, region]);

  return {
    region,
    move: (newCenter: Point) =>
      dispatch(captureSettingsChanged({[settingName]: newCenter})),
  };
}
