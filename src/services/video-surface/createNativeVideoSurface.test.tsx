import {act, render} from '@testing-library/react-native';
import {createRef, useImperativeHandle} from 'react';
import type {
  OnProgressData,
  ReactVideoProps,
  VideoRef,
} from 'react-native-video';

import {createFakeVideoFile} from '../../../dev/fakes/media/frameTables';
import {
  createNativeVideoSurface,
  type VideoComponent,
} from './createNativeVideoSurface';
import type {VideoSurfaceHandle, VideoSurfaceProps} from './VideoSurface';

function renderSurface(props: Partial<VideoSurfaceProps> = {}) {
  const commands = {
    seek: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
  } satisfies Partial<VideoRef>;
  const library = {props: {} as ReactVideoProps, ...commands};
  const FakeVideo: VideoComponent = ({ref, ...videoProps}) => {
    library.props = videoProps;
    useImperativeHandle(ref, () => commands as Partial<VideoRef> as VideoRef);
    return null;
  };
  const Surface = createNativeVideoSurface(FakeVideo, 'ios', {
    getUri: path => `file:///${path}`,
  });
  const ref = createRef<VideoSurfaceHandle>();
  render(
    <Surface
      ref={ref}
      video={createFakeVideoFile({startOffsetMs: 10})}
      {...props}
    />,
  );
  return {library, getHandle: () => ref.current as VideoSurfaceHandle};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('seeks to the middle of the frame with no tolerance, and resolves on the event', async () => {
  const {library, getHandle} = renderSurface();

  const seek = getHandle().seekToFrame(1);
  library.props.onSeek?.({currentTime: 0.06, seekTime: 0.06});

  await expect(seek).resolves.toBeUndefined();
  expect(library.seek).toHaveBeenCalledWith(0.06, 0);
});

it('resolves a seek after a timeout if no event arrives', async () => {
  const {getHandle} = renderSurface();

  const seek = getHandle().seekToFrame(1);
  jest.advanceTimersByTime(500);

  await expect(seek).resolves.toBeUndefined();
});

it('seeks to the same frame again only after playback has moved', () => {
  const {library, getHandle} = renderSurface();
  getHandle().seekToFrame(1);

  getHandle().seekToFrame(1);
  expect(library.seek).toHaveBeenCalledTimes(1);

  act(() => getHandle().play(1));
  act(() => getHandle().pause());
  getHandle().seekToFrame(1);
  expect(library.seek).toHaveBeenCalledTimes(2);
});

it('resumes by command when play follows pause within one render', () => {
  const {library, getHandle} = renderSurface();
  act(() => getHandle().play(1));
  library.resume.mockClear();

  act(() => {
    getHandle().pause();
    getHandle().play(1);
  });

  expect(library.resume).toHaveBeenCalledTimes(1);
});

it('keeps the rate when pausing, because iOS plays on a change of rate', () => {
  const {library, getHandle} = renderSurface();

  act(() => getHandle().play(0.25));
  act(() => getHandle().pause());

  expect(library.props).toMatchObject({paused: true, rate: 0.25});
});

it("reports progress on the frame table's timeline, during playback only", () => {
  const onProgress = jest.fn();
  const {library, getHandle} = renderSurface({onProgress});
  const progress: OnProgressData = {
    currentTime: 0.5,
    playableDuration: 3,
    seekableDuration: 3,
  };

  library.props.onProgress?.(progress);
  act(() => getHandle().play(1));
  library.props.onProgress?.(progress);

  expect(onProgress.mock.calls).toEqual([[490]]);
});

it('reports a missing decoder as an unsupported codec', () => {
  const onError = jest.fn();
  const {library} = renderSurface({onError});

  library.props.onError?.({
    error: {
      errorString: 'ExoPlaybackException: ERROR_CODE_DECODER_INIT_FAILED',
    },
  });

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'unsupportedCodec', codec: 'avc'}),
  );
});
