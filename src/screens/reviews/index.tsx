import {Screen} from 'components/Screen';
import {SignInPrompt} from 'components/SignInPrompt';
import {TabHeader} from 'components/TabHeader';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import {t} from 'i18n';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {ReviewList} from './ReviewList';

export function ReviewsScreen() {
  const user = useAppSelector(selectUser);
  return (
    <Screen variant="tab" header={<TabHeader title={t('reviews.title')} />}>
      {user?.role ? (
        <ReviewList key={user.id} userId={user.id} role={user.role} />
      ) : (
        <SignInPrompt
          icon={MessageSquareText}
          title={t('reviews.signedOutTitle')}
          message={t('reviews.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
