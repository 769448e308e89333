import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {AppDispatch} from 'data/store/types';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Services} from 'services';
import type {HapticKind} from 'services/haptics/Haptics';
import {ServicesContext} from 'services/ServicesContext';
import type {VideoEditor} from 'services/video-editor/VideoEditor';
import type {VideoSurfaceProps} from 'services/video-surface/VideoSurface';
import {createMemoryFileStore} from '../fakes/media/memoryFileStore';
import {createTestStore} from './createTestStore';

const frame = {x: 0, y: 0, width: 390, height: 520};
const safeAreaMetrics = {frame, insets: {top: 0, right: 0, bottom: 0, left: 0}};

export type VideoScreen = {
  /** The target of each seek that has started. */
  seekTargets: number[];
  hapticKinds: HapticKind[];
  /** Completes the seek in flight. */
  finishSeek(): Promise<void>;
  /** The props of the mounted video surface. */
  getSurfaceProps(): VideoSurfaceProps | undefined;
};

/** Renders `element` over a video surface whose seeks finish only on request. */
export async function renderVideoScreen(
  element: ReactElement,
  prepareStore?: (dispatch: AppDispatch) => void,
): Promise<VideoScreen> {
  const seekTargets: number[] = [];
  const hapticKinds: HapticKind[] = [];
  let resolveSeek = () => {};
  let surfaceProps: VideoSurfaceProps | undefined;

  function VideoSurface(props: VideoSurfaceProps) {
    surfaceProps = props;
    useImperativeHandle(props.ref, () => ({
      play() {},
      pause() {},
      seekToFrame(frameIndex) {
        seekTargets.push(frameIndex);
        return new Promise(resolve => (resolveSeek = resolve));
      },
    }));
    const reportReady = useEffectEvent(() => props.onReady?.());
    useEffect(() => reportReady(), []);
    return null;
  }

  const videoEditor: Partial<VideoEditor> = {extractStill: async () => {}};
  const services: Partial<Services> = {
    VideoSurface,
    canTransformVideoSurface: true,
    videoEditor: videoEditor as VideoEditor,
    fileStore: createMemoryFileStore(),
    haptics: {trigger: kind => hapticKinds.push(kind)},
    keepAwake: {activate() {}, deactivate() {}},
    appLifecycle: {subscribe: () => () => {}},
    crashReporter: {setUserId() {}, reportError() {}},
  };
  const {store} = await createTestStore(services);
  prepareStore?.(store.dispatch);

  render(
    <ServicesContext value={services as Services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={safeAreaMetrics}>
            <NavigationContainer>{element}</NavigationContainer>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
  await act(async () => {
    screen
      .getAllByTestId('drawing-stage')
      .forEach(stage =>
        fireEvent(stage, 'layout', {nativeEvent: {layout: frame}}),
      );
  });
  const finishSeek = () => act(async () => resolveSeek());
  await finishSeek();
  seekTargets.length = 0;

  return {
    seekTargets,
    hapticKinds,
    finishSeek,
    getSurfaceProps: () => surfaceProps,
  };
}
