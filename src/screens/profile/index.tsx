import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SignInPrompt} from 'components/SignInPrompt';
import {t} from 'i18n';
import User from 'lucide-react-native/icons/user';
import {AccountSection} from './AccountSection';
import {GolfSection} from './GolfSection';
import {IdentityCard} from './IdentityCard';
import {SettingsSection} from './SettingsSection';
import {useProfileViewModel} from './useProfileViewModel';

export function ProfileScreen() {
  const viewModel = useProfileViewModel();
  const {user} = viewModel;
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('coaching.profile.title')} />}>
      {user ? (
        <IdentityCard
          user={user}
          onShareLearnerCode={viewModel.shareLearnerCode}
        />
      ) : (
        <SignInPrompt
          isInline
          icon={User}
          title={t('coaching.profile.visitorTitle')}
          message={t('coaching.profile.visitorMessage')}
        />
      )}
      <GolfSection user={user} />
      <SettingsSection viewModel={viewModel} />
      {user && <AccountSection viewModel={viewModel} />}
    </Screen>
  );
}
