import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type {StatusBadgeProps} from 'components/StatusBadge';
import type {QueueEntry} from 'data/outbox/outboxSelectors';
import type {Video} from 'data/videos/videosSlice';
import {t} from 'i18n';

export function getStatusBadge(
  video: Video,
  queueEntry: QueueEntry | undefined,
): StatusBadgeProps {
  if (video.syncState === 'failed') {
    return {label: t('media.status.failed'), icon: CloudAlert, tone: 'brand'};
  }
  if (queueEntry && !video.isBackedUp) {
    const {status, progress} = queueEntry;
    if (status === 'preparing' || status === 'sending') {
      const percent = status === 'sending' ? Math.floor(progress * 100) : 0;
      return {
        label: t('media.status.uploading', {percent}),
        icon: CloudUpload,
        tone: 'info',
      };
    }
    return {label: t('media.status.queued'), icon: Clock, tone: 'warning'};
  }
  if (!video.isBackedUp) {
    return {label: t('media.status.local'), icon: Smartphone, tone: 'muted'};
  }
  if (video.isPublic) {
    return {label: t('media.status.published'), icon: Globe, tone: 'success'};
  }
  return video.localPath
    ? {label: t('media.status.synced'), icon: CloudCheck, tone: 'success'}
    : {label: t('media.status.cloudOnly'), icon: Cloud, tone: 'info'};
}
