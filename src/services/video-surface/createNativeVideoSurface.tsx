import {
  type ComponentType,
  type RefAttributes,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import type {
  OnVideoErrorData,
  ReactVideoProps,
  VideoRef,
} from 'react-native-video';

import {MediaError, UnsupportedCodecError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import type {FileStore} from 'services/file-store/FileStore';

import {getSeekTargetMs, type PhonePlatform} from './seekTarget';
import {useSeekCompletion} from './useSeekCompletion';
import type {VideoSurface, VideoSurfaceProps} from './VideoSurface';

export type VideoComponent = ComponentType<
  ReactVideoProps & RefAttributes<VideoRef>
>;

const PROGRESS_INTERVAL_MS = 16;
/** AVErrorDecoderNotFound. */
const IOS_DECODER_NOT_FOUND_CODE = -11833;
const ANDROID_DECODER_PATTERN = /DECODER_INIT_FAILED|DECODING_FORMAT_/;

function toPlaybackError({error}: OnVideoErrorData, video: VideoFile) {
  const isUnsupported =
    error.code === IOS_DECODER_NOT_FOUND_CODE ||
    ANDROID_DECODER_PATTERN.test(error.errorString ?? '');
  return isUnsupported
    ? new UnsupportedCodecError(video.codec)
    : new MediaError(
        'processingFailed',
        `play ${video.path}: ${error.errorString ?? error.localizedDescription}`,
      );
}

export function createNativeVideoSurface(
  Video: VideoComponent,
  platform: PhonePlatform,
  fileStore: Pick<FileStore, 'getUri'>,
): VideoSurface {
  function VideoPlayer(props: VideoSurfaceProps) {
    const {ref, video, isMuted, onReady, onProgress, onEnd, onError} = props;
    const videoRef = useRef<VideoRef>(null);
    const [playback, setPlayback] = useState({isPaused: true, rate: 1});
    const isPlaying = useRef(false);
    /** The last seek target, while the player is known to be there. */
    const positionMs = useRef<number>(undefined);
    const {waitForSeek, handleSeek} = useSeekCompletion();
    const source = useMemo(
      () => ({uri: fileStore.getUri(video.path)}),
      [video.path],
    );

    useImperativeHandle(ref, () => ({
      async seekToFrame(frameIndex) {
        const targetMs = getSeekTargetMs(platform, video, frameIndex);
        if (targetMs !== positionMs.current) {
          positionMs.current = isPlaying.current ? undefined : targetMs;
          const completion = waitForSeek();
          videoRef.current?.seek(targetMs / 1000, 0);
          await completion;
        }
      },
      play(rate) {
        isPlaying.current = true;
        positionMs.current = undefined;
        // After a pause in the same render, the prop alone would not change.
        videoRef.current?.resume();
        setPlayback({isPaused: false, rate});
      },
      pause() {
        isPlaying.current = false;
        // The command reaches the player before a seek that follows; the prop may not.
        videoRef.current?.pause();
        setPlayback(current => ({...current, isPaused: true}));
      },
    }));

    return (
      <Video
        ref={videoRef}
        testID={props.testID}
        source={source}
        style={StyleSheet.absoluteFill}
        resizeMode="contain"
        paused={playback.isPaused}
        rate={playback.rate}
        muted={isMuted}
        // Lets two panes and a voice comment play together on Android.
        disableFocus
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => onReady?.()}
        onSeek={handleSeek}
        onProgress={({currentTime}) => {
          if (isPlaying.current) {
            onProgress?.(currentTime * 1000 - video.startOffsetMs);
          }
        }}
        onEnd={onEnd}
        onError={event => onError?.(toPlaybackError(event, video))}
      />
    );
  }

  return function NativeVideoSurface(props: VideoSurfaceProps) {
    return <VideoPlayer key={props.video.path} {...props} />;
  };
}
