import Columns2 from 'lucide-react-native/icons/columns-2';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';

import type {SheetAction} from 'components/ActionSheet';
import {createDrawingFrameOverlay} from 'components/DrawingOverlay/createDrawingFrameOverlay';
import {showToast} from 'components/Toast';
import {selectDrawings} from 'data/annotations/annotationSelectors';
import {useAppSelector} from 'data/hooks';
import {selectHasPendingReview} from 'data/reviews/reviewSelectors';
import {selectUser} from 'data/session/sessionSelectors';
import {selectVideo} from 'data/videos/videoSelectors';
import type {Video} from 'data/videos/videosSlice';
import {useShareVideo} from 'hooks/useShareVideo';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

import {useBackupAction} from './useBackupAction';

export type DetailSheet = 'rename' | 'category' | 'delete';

export type ActionOptions = {
  /** Set by a screen that already plays the video. They take the place of Play. */
  extraActions?: readonly SheetAction[];
  /** Replaces sharing with the saved drawings, for a screen that shows more. */
  onShare?: () => void;
  onDeleted?: () => void;
};

export function useVideoActions(
  video: Video,
  openSheet: (sheet: DetailSheet) => void,
  {extraActions, onShare}: ActionOptions,
) {
  const {id: videoId, title} = video;
  const reference = {kind: 'own', videoId} as const;
  const {navigate} = useStackNavigation();
  const {shareVideo, element: shareElement} = useShareVideo();
  const backupAction = useBackupAction(video);
  const isCoach = useAppSelector(selectUser)?.role === 'coach';
  const pairedVideo = useAppSelector(state =>
    selectVideo(state, video.pairedVideoId ?? ''),
  );
  const drawings = useAppSelector(state => selectDrawings(state, videoId));
  const hasPendingReview = useAppSelector(state =>
    selectHasPendingReview(state, videoId),
  );

  const shareWithSavedDrawings = () => {
    const overlay =
      drawings.length > 0 ? createDrawingFrameOverlay(drawings) : undefined;
    shareVideo({reference, title, overlay});
  };

  const playAction = {
    label: t('media.actions.play'),
    icon: Play,
    onPress: () => navigate('Analyser', {video: reference}),
  };
  const compareAction = {
    label: t(
      pairedVideo ? 'media.actions.compareViews' : 'media.actions.compare',
    ),
    icon: Columns2,
    onPress: () =>
      navigate('Compare', {
        first: reference,
        second: pairedVideo && {kind: 'own', videoId: pairedVideo.id},
      }),
  };
  const publishAction = {
    label: t(
      video.isPublic
        ? 'media.actions.editPublication'
        : 'media.actions.publish',
    ),
    icon: Globe,
    onPress: () => navigate('Publish', {videoId}),
  };
  const submitAction = {
    label: t('media.actions.submit'),
    icon: Send,
    onPress: () => navigate('SubmitReview', {videoId}),
  };

  const actions: SheetAction[] = [
    ...(extraActions ?? [playAction]),
    isCoach ? publishAction : submitAction,
    compareAction,
    {
      label: t('media.actions.clip'),
      icon: Scissors,
      onPress: () => navigate('Clip', {videoId}),
    },
    {
      label: t('media.actions.share'),
      icon: Share,
      onPress: onShare ?? shareWithSavedDrawings,
    },
    ...(backupAction ? [backupAction] : []),
    {
      label: t('media.actions.rename'),
      icon: Pencil,
      onPress: () => openSheet('rename'),
    },
    {
      label: t('media.actions.changeCategory'),
      icon: Tag,
      onPress: () => openSheet('category'),
    },
    {
      label: t('media.actions.delete'),
      icon: Trash,
      isDestructive: true,
      // Enabled, so that the reason stays legible and a press repeats it.
      detail: hasPendingReview ? t('media.actions.deleteBlocked') : undefined,
      onPress: () =>
        hasPendingReview
          ? showToast('info', t('media.actions.deleteBlocked'))
          : openSheet('delete'),
    },
  ];
  return {actions, shareElement};
}
