import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import {getTimeInsideFrameMs} from 'features/media/containerTime';
import {MediaError, UnsupportedCodecError} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';
import type {
  VideoSurface,
  VideoSurfaceProps,
} from 'services/video-surface/VideoSurface';

const SEEK_TIMEOUT_MS = 5000;
/** A seek that stays on the displayed frame presents no new one. */
const PRESENTATION_TIMEOUT_MS = 100;

const style = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
} as const;

const wait = (durationMs: number) =>
  new Promise(resolve => setTimeout(resolve, durationMs));

async function seek(element: HTMLVideoElement, timeMs: number) {
  const presented = new Promise(resolve =>
    element.requestVideoFrameCallback(resolve),
  );
  const seeked = new Promise(resolve =>
    element.addEventListener('seeked', resolve, {once: true}),
  );
  element.currentTime = timeMs / 1000;
  await Promise.race([seeked, wait(SEEK_TIMEOUT_MS)]);
  await Promise.race([presented, wait(PRESENTATION_TIMEOUT_MS)]);
}

export function createBrowserVideoSurface(fileStore: FileStore): VideoSurface {
  return function BrowserVideoSurface(props: VideoSurfaceProps) {
    const {ref, video, isMuted, onReady, onEnd, onError, testID} = props;
    const elementRef = useRef<HTMLVideoElement>(null);

    useImperativeHandle(ref, () => ({
      async seekToFrame(frameIndex) {
        if (elementRef.current) {
          await seek(
            elementRef.current,
            getTimeInsideFrameMs(video, frameIndex),
          );
        }
      },
      play(rate) {
        if (elementRef.current) {
          elementRef.current.playbackRate = rate;
          // It rejects when pause() follows at once. Decode errors arrive in onError.
          elementRef.current.play().catch(() => {});
        }
      },
      pause: () => elementRef.current?.pause(),
    }));

    const reportFrame = useEffectEvent((mediaTime: number) =>
      props.onProgress?.(mediaTime * 1000 - video.startOffsetMs),
    );
    useEffect(() => {
      const element = elementRef.current;
      if (!element) {
        return undefined;
      }
      const handleFrame: VideoFrameRequestCallback = (_now, {mediaTime}) => {
        if (!element.paused && !element.seeking) {
          reportFrame(mediaTime);
        }
        callbackId = element.requestVideoFrameCallback(handleFrame);
      };
      let callbackId = element.requestVideoFrameCallback(handleFrame);
      return () => element.cancelVideoFrameCallback(callbackId);
    }, []);

    // With an undecodable picture, Chromium plays the sound alone and reports no error.
    const handleLoadedData = () =>
      elementRef.current?.videoWidth
        ? onReady?.()
        : onError?.(new UnsupportedCodecError(video.codec));

    const handleError = () => {
      const error = elementRef.current?.error;
      onError?.(
        error && error.code !== error.MEDIA_ERR_SRC_NOT_SUPPORTED
          ? new MediaError('processingFailed', error.message)
          : new UnsupportedCodecError(video.codec),
      );
    };

    return (
      <video
        ref={elementRef}
        data-testid={testID}
        src={fileStore.getUri(video.path)}
        style={style}
        muted={isMuted}
        preload="auto"
        playsInline
        onLoadedData={handleLoadedData}
        onEnded={onEnd}
        onError={handleError}
      />
    );
  };
}
