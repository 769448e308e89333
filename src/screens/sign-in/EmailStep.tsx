import {Button} from 'components/Button';
import {FormIntro} from 'components/FormIntro';
import {FormTextField} from 'components/FormTextField';
import {t} from 'i18n';
import Mail from 'lucide-react-native/icons/mail';
import type {SignInViewModel} from './useSignInViewModel';

export function EmailStep({viewModel}: {viewModel: SignInViewModel}) {
  return (
    <>
      <FormIntro
        title={t('account.signInTitle')}
        message={t('account.signInMessage')}
      />
      <FormTextField
        control={viewModel.emailControl}
        name="email"
        label={t('account.email')}
        placeholder={t('account.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        onSubmitEditing={() => viewModel.submitEmail()}
      />
      <Button
        icon={Mail}
        label={t('account.sendCode')}
        isLoading={viewModel.isSendingCode}
        onPress={viewModel.submitEmail}
      />
    </>
  );
}
