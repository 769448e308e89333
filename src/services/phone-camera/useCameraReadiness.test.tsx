import {act, renderHook} from '@testing-library/react-native';
import {useCameraReadiness} from './useCameraReadiness';

function renderRunningCamera() {
  const hook = renderHook(useCameraReadiness, {initialProps: '60 fps'});
  act(hook.result.current.eventHandlers.onConfigured);
  act(hook.result.current.eventHandlers.onStarted);
  return hook;
}

it('is ready once configured and started', () => {
  expect(renderRunningCamera().result.current.isReady).toBe(true);
});

it('is not ready until a new configuration is applied', () => {
  const {result, rerender} = renderRunningCamera();

  rerender('240 fps');
  expect(result.current.isReady).toBe(false);

  act(result.current.eventHandlers.onConfigured);
  expect(result.current.isReady).toBe(true);
});

it('is not ready during an interruption', () => {
  const {result} = renderRunningCamera();

  act(result.current.eventHandlers.onInterruptionStarted);
  expect(result.current.isReady).toBe(false);

  act(result.current.eventHandlers.onInterruptionEnded);
  expect(result.current.isReady).toBe(true);
});

it('reports the frame rate that the device chose', () => {
  const {result} = renderRunningCamera();

  act(() =>
    result.current.eventHandlers.onSessionConfigSelected({selectedFPS: 30}),
  );

  expect(result.current.selectedFps).toBe(30);
});
