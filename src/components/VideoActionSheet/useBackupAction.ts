import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type {SheetAction} from 'components/ActionSheet';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectVideoQueueEntry} from 'data/outbox/outboxSelectors';
import {retryItem} from 'data/outbox/outboxThunks';
import {selectUserId} from 'data/session/sessionSelectors';
import type {Video} from 'data/videos/videosSlice';
import {backUpVideo} from 'data/videos/videoThunks';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useStackNavigation} from 'navigation/hooks';

/** Undefined if the video is backed up, or is on its way. */
export function useBackupAction(video: Video): SheetAction | undefined {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const queueEntry = useAppSelector(state =>
    selectVideoQueueEntry(state, video.id),
  );

  if (queueEntry?.status === 'failed') {
    return {
      label: t('media.actions.retryBackup'),
      detail: getErrorMessage(queueEntry.errorCode),
      icon: RotateCw,
      onPress: () => dispatch(retryItem(queueEntry.key)),
    };
  }
  if (video.isBackedUp || queueEntry) {
    return undefined;
  }
  return {
    label: t('media.actions.backUp'),
    detail: t(
      isSignedIn
        ? 'media.actions.backUpDetail'
        : 'media.actions.backUpSignedOut',
    ),
    icon: CloudUpload,
    onPress: () =>
      isSignedIn
        ? dispatch(backUpVideo(video.id))
        : navigation.navigate('SignIn'),
  };
}
