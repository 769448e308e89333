import {useState} from 'react';

import {useAppSelector} from 'data/hooks';
import {selectVideo} from 'data/videos/videoSelectors';

import type {ActionOptions} from './useVideoActions';
import {VideoSheets} from './VideoSheets';

type Props = ActionOptions & {
  /** Undefined hides the sheet. Keep the component mounted: an action may open another. */
  videoId: string | undefined;
  onClose: () => void;
};

/** Every action on one of the user's own videos. */
export function VideoActionSheet({videoId, ...props}: Props) {
  const currentVideo = useAppSelector(state =>
    videoId === undefined ? undefined : selectVideo(state, videoId),
  );
  const [video, setVideo] = useState(currentVideo);
  if (currentVideo && currentVideo !== video) {
    setVideo(currentVideo);
  }

  return video ? (
    <VideoSheets
      {...props}
      video={video}
      isVisible={currentVideo !== undefined}
    />
  ) : null;
}
