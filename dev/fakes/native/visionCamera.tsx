import {copyFile} from 'node:fs/promises';
import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import type {CameraDevice, CameraViewProps} from 'react-native-vision-camera';
import type {
  VisionRecorder,
  VisionVideoOutput,
} from 'services/phone-camera/startVisionRecording';
import {sampleVideo} from './mediaLibraries';

const device: Pick<CameraDevice, 'id' | 'supportsFPS'> = {
  id: 'back',
  supportsFPS: fps => fps <= 240,
};

const videoOutput: VisionVideoOutput = {
  async createRecorder({filePath = ''}) {
    let onFinished: Parameters<VisionRecorder['startRecording']>[0];
    return {
      recordedDuration: 1,
      async startRecording(finishedListener) {
        onFinished = finishedListener;
      },
      async stopRecording() {
        await copyFile(sampleVideo.path, filePath);
        onFinished(filePath, 'stopped');
      },
    };
  },
};

/** Like the library's view, it is configured again after each change of device, outputs or constraints. */
function Camera(props: CameraViewProps) {
  const configuration = JSON.stringify([
    props.device,
    props.outputs?.length,
    props.constraints,
  ]);
  const reportConfigured = useEffectEvent(() => props.onConfigured?.());
  const reportRunning = useEffectEvent(() =>
    props.isActive ? props.onStarted?.() : props.onStopped?.(),
  );
  useEffect(() => reportConfigured(), [configuration]);
  useEffect(() => reportRunning(), [props.isActive]);
  return <View testID="native-camera" />;
}

export const visionCamera = {
  Camera,
  CommonResolutions: {FHD_16_9: {width: 1080, height: 1920}},
  useCameraDevice: () => device,
  useFrameOutput: () => ({}),
  useVideoOutput: () => videoOutput,
};
