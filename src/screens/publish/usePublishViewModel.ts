import {zodResolver} from '@hookform/resolvers/zod';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import type {Video} from 'data/videos/videosSlice';
import {publishVideo, withdrawVideo} from 'data/videos/videoThunks';
import {VIDEO_CATEGORIES} from 'features/video/videoCategories';
import {titleField} from 'features/video/videoTitle';
import {useLeaveConfirmation} from 'hooks/useLeaveConfirmation';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

/** Pro Swings holds only the licensed videos that an operator imports. */
export const PUBLISHABLE_CATEGORIES = VIDEO_CATEGORIES.filter(
  category => category !== 'proSwings',
);

const resolver = zodResolver(
  z.object({title: titleField, category: z.enum(PUBLISHABLE_CATEGORIES)}),
);

export function usePublishViewModel(video: Video) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    resolver,
    defaultValues: {
      title: video.title,
      category: video.category === 'proSwings' ? 'swing' : video.category,
    },
  });
  const leaveConfirmation = useLeaveConfirmation(
    formState.isDirty && !isFinished,
  );

  // Leaves after the render that has lifted the leave confirmation.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return {
    control,
    leaveConfirmation,
    publish: handleSubmit(values => {
      dispatch(publishVideo(video.id, values));
      showToast('success', t('library.publish.queued'));
      setIsFinished(true);
    }),
    withdraw() {
      dispatch(withdrawVideo(video.id));
      showToast('success', t('library.publish.withdrawn'));
      setIsFinished(true);
    },
  };
}
