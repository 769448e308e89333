import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScreen() {
  const viewModel = useSignInViewModel();
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="" onBack={viewModel.goBack} />}>
      {viewModel.recipient ? (
        <CodeStep viewModel={viewModel} />
      ) : (
        <EmailStep viewModel={viewModel} />
      )}
    </Screen>
  );
}
