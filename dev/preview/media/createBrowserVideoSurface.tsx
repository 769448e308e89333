import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import {MediaError, UnsupportedCodecError} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';
import type {
  VideoSurface,
  VideoSurfaceProps,
} from 'services/video-surface/VideoSurface';

import {readCurrentFrameTimeMs, showFrame} from './showFrame';

const style = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
} as const;

export function createBrowserVideoSurface(fileStore: FileStore): VideoSurface {
  return function BrowserVideoSurface(props: VideoSurfaceProps) {
    const {ref, video, isMuted, onReady, onEnd, onError, testID} = props;
    const elementRef = useRef<HTMLVideoElement>(null);
    // Chromium moves the first frame of an edit list to 0, so `video.startOffsetMs` does not apply.
    const startOffsetMs = useRef(0);

    useImperativeHandle(ref, () => ({
      async seekToFrame(frameIndex) {
        if (elementRef.current) {
          await showFrame(
            elementRef.current,
            video.frameTable,
            startOffsetMs.current,
            frameIndex,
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
      props.onProgress?.(mediaTime * 1000 - startOffsetMs.current),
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
    const handleLoadedData = () => {
      if (elementRef.current?.videoWidth) {
        startOffsetMs.current = readCurrentFrameTimeMs(elementRef.current);
        onReady?.();
      } else {
        onError?.(new UnsupportedCodecError(video.codec));
      }
    };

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
