import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SignInPrompt} from 'components/SignInPrompt';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import {t} from 'i18n';
import Send from 'lucide-react-native/icons/send';
import {SubmissionForm} from './SubmissionForm';

export function SubmitReviewScreen() {
  const role = useAppSelector(selectUser)?.role;
  if (role === 'learner') {
    return <SubmissionForm />;
  }
  return (
    <Screen header={<ScreenHeader title={t('reviews.submit.title')} />}>
      {role === 'coach' ? (
        <EmptyState
          icon={Send}
          title={t('reviews.submit.coachAccountTitle')}
          message={t('reviews.submit.coachAccountMessage')}
        />
      ) : (
        <SignInPrompt
          icon={Send}
          title={t('reviews.signedOutTitle')}
          message={t('reviews.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
