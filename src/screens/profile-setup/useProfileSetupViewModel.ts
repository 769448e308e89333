import {zodResolver} from '@hookform/resolvers/zod';
import type {Schemas} from 'data/api/types';
import {useAppDispatch} from 'data/hooks';
import {signOut} from 'data/session/authThunks';
import {updateProfile} from 'data/session/profileThunks';
import {nicknameField} from 'features/account/accountFields';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

const resolver = zodResolver(z.object({nickname: nicknameField}));

export function useProfileSetupViewModel() {
  const dispatch = useAppDispatch();
  const [role, setRole] = useState<Schemas['Role']>('learner');
  const [isPublicProfile, setIsPublicProfile] = useState(false);
  const form = useForm({resolver, defaultValues: {nickname: ''}});

  const saveProfile = form.handleSubmit(async ({nickname}) => {
    try {
      await dispatch(updateProfile({role, nickname, isPublicProfile}));
    } catch (error) {
      form.setError('nickname', {message: getErrorMessage(error)});
    }
  });

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    role,
    setRole,
    isPublicProfile,
    setIsPublicProfile,
    saveProfile,
    cancelSetup: () => dispatch(signOut()),
  };
}
