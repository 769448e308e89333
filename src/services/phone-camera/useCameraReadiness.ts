import {useState} from 'react';
import type {CameraSessionConfig} from 'react-native-vision-camera';

/**
 * Follows vision-camera's session events. The camera can record only when it is
 * running, uninterrupted, and configured as `configurationKey` describes.
 */
export function useCameraReadiness(configurationKey: string) {
  const [configuredKey, setConfiguredKey] = useState<string>();
  const [selectedFps, setSelectedFps] = useState<number>();
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  return {
    isReady: isRunning && !isInterrupted && configuredKey === configurationKey,
    selectedFps,
    eventHandlers: {
      onSessionConfigSelected: (
        config: Pick<CameraSessionConfig, 'selectedFPS'>,
      ) => setSelectedFps(config.selectedFPS),
      onConfigured: () => setConfiguredKey(configurationKey),
      onStarted: () => {
        setIsRunning(true);
        // A session that was stopped during an interruption never reports its end.
        setIsInterrupted(false);
      },
      onStopped: () => setIsRunning(false),
      onInterruptionStarted: () => setIsInterrupted(true),
      onInterruptionEnded: () => setIsInterrupted(false),
    },
  };
}
