import {StatusBadge} from 'components/StatusBadge';
import {VideoCard} from 'components/VideoCard';
import {useAppSelector} from 'data/hooks';
import {selectVideoQueueEntry} from 'data/outbox/outboxSelectors';
import type {Video} from 'data/videos/videosSlice';
import {t} from 'i18n';
import {formatRelativeTime} from 'i18n/format';
import {useServices} from 'services/ServicesContext';

import {getStatusBadge} from './getStatusBadge';

type Props = {video: Video; onPress: () => void; onMorePress: () => void};

export function OwnVideoCard({video, ...handlers}: Props) {
  const {fileStore} = useServices();
  const queueEntry = useAppSelector(state =>
    selectVideoQueueEntry(state, video.id),
  );
  const frameRate = t('media.frameRate', {fps: Math.round(video.fps)});

  return (
    <VideoCard
      {...handlers}
      title={video.title}
      subtitle={`${formatRelativeTime(video.createdAt)} · ${frameRate}`}
      durationMs={video.durationMs}
      thumbnailShape="tall"
      thumbnailUri={
        video.thumbnailPath && fileStore.getUri(video.thumbnailPath)
      }
      badge={<StatusBadge {...getStatusBadge(video, queueEntry)} />}
    />
  );
}
