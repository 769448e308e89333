import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SignInPrompt} from 'components/SignInPrompt';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import {t} from 'i18n';
import User from 'lucide-react-native/icons/user';
import {ProfileForm} from './ProfileForm';

export function EditProfileScreen() {
  const user = useAppSelector(selectUser);
  if (user) {
    return <ProfileForm key={user.id} user={user} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('coaching.profile.edit')} />}>
      <SignInPrompt
        icon={User}
        title={t('coaching.profile.visitorTitle')}
        message={t('coaching.profile.visitorMessage')}
      />
    </Screen>
  );
}
