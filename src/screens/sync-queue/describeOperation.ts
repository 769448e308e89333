import type {Operation} from 'data/outbox/operation';
import type {Video} from 'data/videos/videosSlice';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Image from 'lucide-react-native/icons/image';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import VideoIcon from 'lucide-react-native/icons/video';

const ICONS: Record<Operation['kind'], LucideIcon> = {
  saveVideo: VideoIcon,
  saveAnnotation: PenLine,
  saveAdoptedAnnotations: PenLine,
  saveAnalysis: Activity,
  saveImage: Image,
  saveShotSession: Gauge,
  saveMonitorSettings: Gauge,
  submitReview: MessageSquare,
  completeReview: MessageSquare,
  cancelReview: MessageSquare,
  deleteVideo: Trash,
  deleteImage: Trash,
  deleteShotSession: Trash,
};

export type OperationDescription = {
  icon: LucideIcon;
  title: string;
  /** Says what is lost if the user discards the operation. */
  discardMessage: string;
};

export function getVideoId(operation: Operation): string {
  return 'videoId' in operation ? operation.videoId : operation.id;
}

function isVideoUpload({kind}: Operation, video?: Video): boolean {
  return kind === 'saveVideo' && !video?.isBackedUp;
}

function getTitle(operation: Operation, video?: Video): string {
  if (operation.kind === 'submitReview') {
    return t('sync.operation.submitReview', {coach: operation.coach.nickname});
  }
  if (isVideoUpload(operation, video)) {
    const key = video?.isPublic ? 'publishVideo' : 'backUpVideo';
    return t(`sync.operation.${key}`);
  }
  return t(`sync.operation.${operation.kind}`);
}

function getDiscardMessage(operation: Operation, video?: Video): string {
  switch (operation.kind) {
    case 'submitReview':
      return t('sync.discard.upload');
    case 'completeReview':
      return t('sync.discard.review');
    case 'cancelReview':
      return t('sync.discard.cancellation');
    case 'deleteVideo':
    case 'deleteImage':
    case 'deleteShotSession':
      return t('sync.discard.deletion');
    default:
      return t(
        `sync.discard.${isVideoUpload(operation, video) ? 'upload' : 'edit'}`,
      );
  }
}

/** `video` is the own video that `getVideoId` names, if there is one. */
export function describeOperation(
  operation: Operation,
  video?: Video,
): OperationDescription {
  return {
    icon: ICONS[operation.kind],
    title: getTitle(operation, video),
    discardMessage: getDiscardMessage(operation, video),
  };
}
