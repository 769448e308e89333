import {zodResolver} from '@hookform/resolvers/zod';
import {useAppDispatch} from 'data/hooks';
import {updateProfile} from 'data/session/profileThunks';
import type {User} from 'data/session/sessionSlice';
import {
  bioField,
  nicknameField,
  yearCountField,
} from 'features/account/accountFields';
import {useLeaveConfirmation} from 'hooks/useLeaveConfirmation';
import {useRequestFeedback} from 'hooks/useRequestFeedback';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

export const GENDERS = ['f', 'm', 'unset'] as const;

const resolver = zodResolver(
  z.object({
    nickname: nicknameField,
    gender: z.enum(GENDERS),
    yearsPlaying: yearCountField,
    yearsCoaching: yearCountField,
    bio: bioField,
    isPublicProfile: z.boolean(),
  }),
);

export function useEditProfileViewModel(user: User) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {trackRequest} = useRequestFeedback();
  const [isSaved, setIsSaved] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    resolver,
    defaultValues: {
      nickname: user.nickname,
      gender: user.gender,
      yearsPlaying: String(user.yearsPlaying),
      yearsCoaching: String(user.yearsCoaching ?? 0),
      bio: user.bio,
      isPublicProfile: user.isPublicProfile,
    },
  });
  const leaveConfirmation = useLeaveConfirmation(formState.isDirty && !isSaved);

  // Leaves after the render that has lifted the leave confirmation.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveProfile = handleSubmit(async values => {
    setIsSaved(
      await trackRequest(
        dispatch(updateProfile(values)),
        t('coaching.editProfile.saved'),
      ),
    );
  });

  return {
    control,
    leaveConfirmation,
    isSaving: formState.isSubmitting,
    saveProfile,
  };
}
