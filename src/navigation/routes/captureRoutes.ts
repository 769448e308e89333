import {CameraFilesScreen} from 'screens/camera-files';
import {CaptureScreen} from 'screens/capture';
import {ConnectedCameraScreen} from 'screens/connected-camera';
import {fullScreenOptions, type RouteTable} from './routeTable';

/** The last two open above Capture, which owns the camera's connection. */
export type CaptureParamList = {
  Capture: undefined;
  ConnectedCamera: undefined;
  CameraFiles: undefined;
};

export const captureRoutes: RouteTable<CaptureParamList> = {
  Capture: {component: CaptureScreen, options: fullScreenOptions},
  ConnectedCamera: {component: ConnectedCameraScreen},
  CameraFiles: {component: CameraFilesScreen},
};
