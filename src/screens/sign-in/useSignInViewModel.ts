import {zodResolver} from '@hookform/resolvers/zod';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {requestCode, verifyCode} from 'data/session/authThunks';
import {
  codeField,
  emailField,
  extractCodeDigits,
  SIGN_IN_CODE_LENGTH,
} from 'features/account/accountFields';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

const emailResolver = zodResolver(z.object({email: emailField}));
const codeResolver = zodResolver(z.object({code: codeField}));

export function useSignInViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  /** The address to which a code was sent; empty on the email step. */
  const [recipient, setRecipient] = useState('');
  const emailForm = useForm({
    resolver: emailResolver,
    defaultValues: {email: ''},
  });
  const codeForm = useForm({resolver: codeResolver, defaultValues: {code: ''}});

  const submitEmail = emailForm.handleSubmit(async ({email}) => {
    try {
      await dispatch(requestCode(email));
      codeForm.reset();
      setRecipient(email);
    } catch (error) {
      emailForm.setError('email', {message: getErrorMessage(error)});
    }
  });

  const submitCode = codeForm.handleSubmit(async ({code}) => {
    try {
      await dispatch(verifyCode(recipient, code));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      codeForm.setError('code', {message: getErrorMessage(error)});
    }
  });

  const changeCode = (text: string) => {
    const digits = extractCodeDigits(text);
    const hasChanged = digits !== codeForm.getValues('code');
    codeForm.setValue('code', digits);
    codeForm.clearErrors();
    if (hasChanged && digits.length === SIGN_IN_CODE_LENGTH) {
      submitCode();
    }
  };

  const resendCode = async () => {
    try {
      await dispatch(requestCode(recipient));
      codeForm.reset();
      showToast('success', t('account.codeResent'));
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  };

  return {
    recipient,
    emailControl: emailForm.control,
    isSendingCode: emailForm.formState.isSubmitting,
    code: codeForm.watch('code'),
    codeErrorMessage: codeForm.formState.errors.code?.message,
    isVerifying: codeForm.formState.isSubmitting,
    submitEmail,
    submitCode,
    changeCode,
    resendCode,
    goBack: () => (recipient ? setRecipient('') : navigation.goBack()),
  };
}

export type SignInViewModel = ReturnType<typeof useSignInViewModel>;
