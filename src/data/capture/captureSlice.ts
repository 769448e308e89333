import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from 'data/store/types';
import {DEFAULT_BALL_REGION} from 'features/ball-detection/ballRegion';
import type {CameraAddress} from 'features/connected-camera/cameraAddress';
import type {Point} from 'features/geometry/types';
import type {CameraPosition} from 'services/phone-camera/PhoneCamera';

export type CaptureSettings = {
  fps: number;
  position: CameraPosition;
  countdownSeconds: number;
  phoneBallCenter: Point;
  cameraBallCenter: Point;
  /** The connected camera that is joined again without asking. */
  cameraAddress: CameraAddress | null;
};

const initialState: CaptureSettings = {
  fps: 60,
  position: 'back',
  countdownSeconds: 0,
  phoneBallCenter: DEFAULT_BALL_REGION.center,
  cameraBallCenter: DEFAULT_BALL_REGION.center,
  cameraAddress: null,
};

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    captureSettingsChanged(
      state,
      action: PayloadAction<Partial<CaptureSettings>>,
    ) {
      Object.assign(state, action.payload);
    },
  },
});

export const {captureSettingsChanged} = captureSlice.actions;

export function selectCaptureSettings(state: RootState): CaptureSettings {
  return state.capture;
}
