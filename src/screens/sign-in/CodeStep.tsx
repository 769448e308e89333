import {Button} from 'components/Button';
import {FormIntro} from 'components/FormIntro';
import {TextField} from 'components/TextField';
import {t} from 'i18n';
import type {SignInViewModel} from './useSignInViewModel';

export function CodeStep({viewModel}: {viewModel: SignInViewModel}) {
  return (
    <>
      <FormIntro
        title={t('account.codeTitle')}
        message={t('account.codeMessage', {email: viewModel.recipient})}
      />
      <TextField
        variant="code"
        label={t('account.code')}
        value={viewModel.code}
        errorMessage={viewModel.codeErrorMessage}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        onChangeText={viewModel.changeCode}
      />
      <Button
        label={t('account.verify')}
        isLoading={viewModel.isVerifying}
        onPress={viewModel.submitCode}
      />
      <Button
        variant="text"
        label={t('account.resendCode')}
        onPress={viewModel.resendCode}
      />
    </>
  );
}
