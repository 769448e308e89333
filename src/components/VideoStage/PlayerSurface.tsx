import type {MediaError} from 'features/media/mediaError';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {usePlayerState} from 'hooks/usePlayerState';
import {useEffect, useRef, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import type {VideoSurfaceHandle} from 'services/video-surface/VideoSurface';

type Props = {
  video: VideoFile;
  player: Player;
  isMuted: boolean;
  onError: (error: MediaError) => void;
};

/** Connects a player to the platform's video view. Remount it to change `video`. */
export function PlayerSurface({video, player, isMuted, onError}: Props) {
  const {VideoSurface} = useServices();
  const handle = useRef<VideoSurfaceHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const isNormalRate = usePlayerState(player, state => state.rate === 1);
  useKeepAwake(usePlayerState(player, state => state.isPlaying));

  useEffect(() => {
    if (isReady) {
      player.attachSurface(handle.current);
      return () => player.attachSurface(null);
    }
  }, [player, isReady]);

  return (
    <VideoSurface
      ref={handle}
      video={video}
      isMuted={isMuted || !isNormalRate}
      onReady={() => setIsReady(true)}
      onProgress={player.reportProgress}
      onEnd={player.reportEnd}
      onError={onError}
    />
  );
}
