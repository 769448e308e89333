import {useState} from 'react';

import {ActionSheet} from 'components/ActionSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import type {Video} from 'data/videos/videosSlice';
import {deleteVideo, updateVideo} from 'data/videos/videoThunks';
import {VIDEO_CATEGORIES} from 'features/video/videoCategories';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';

import {RenameSheet} from './RenameSheet';
import {
  type ActionOptions,
  type DetailSheet,
  useVideoActions,
} from './useVideoActions';

type Props = ActionOptions & {
  video: Video;
  isVisible: boolean;
  onClose: () => void;
};

function describeDeletion({isBackedUp, ownerId}: Video): string {
  const loss = t(isBackedUp ? 'media.delete.backedUp' : 'media.delete.local');
  return ownerId ? `${loss} ${t('media.delete.reviews')}` : loss;
}

export function VideoSheets({video, isVisible, onClose, ...options}: Props) {
  const dispatch = useAppDispatch();
  const [detailSheet, setDetailSheet] = useState<DetailSheet>();
  const {actions, shareElement} = useVideoActions(
    video,
    setDetailSheet,
    options,
  );
  const closeDetailSheet = () => setDetailSheet(undefined);

  // The Library keeps Pro Swings for licensed videos.
  const categoryActions = VIDEO_CATEGORIES.filter(
    category => !(video.isPublic && category === 'proSwings'),
  ).map(category => ({
    label: t(`common.categories.${category}`),
    isSelected: category === video.category,
    onPress: () => dispatch(updateVideo(video.id, {category})),
  }));

  async function confirmDeletion() {
    try {
      await dispatch(deleteVideo(video.id));
      showToast('success', t('media.delete.done'));
      options.onDeleted?.();
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={video.title}
        actions={actions}
        onClose={onClose}
      />
      <RenameSheet
        isVisible={detailSheet === 'rename'}
        title={video.title}
        onRename={title => dispatch(updateVideo(video.id, {title}))}
        onClose={closeDetailSheet}
      />
      <ActionSheet
        isVisible={detailSheet === 'category'}
        title={t('media.actions.changeCategory')}
        actions={categoryActions}
        onClose={closeDetailSheet}
      />
      <ConfirmSheet
        isVisible={detailSheet === 'delete'}
        title={t('media.delete.title', {title: video.title})}
        message={describeDeletion(video)}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={closeDetailSheet}
      />
      {shareElement}
    </>
  );
}
