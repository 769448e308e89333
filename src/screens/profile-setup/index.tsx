import {Button} from 'components/Button';
import {FormIntro} from 'components/FormIntro';
import {FormTextField} from 'components/FormTextField';
import {Screen} from 'components/Screen';
import {SwitchRow} from 'components/SwitchRow';
import {MAX_NICKNAME_LENGTH} from 'features/account/accountFields';
import {t} from 'i18n';
import {Modal, View} from 'react-native';
import {RoleOption} from './RoleOption';
import {styles} from './styles';
import {useProfileSetupViewModel} from './useProfileSetupViewModel';

/** Covers the navigator until a new user has chosen a role, so the screen below keeps its state. */
export function ProfileSetupScreen() {
  const viewModel = useProfileSetupViewModel();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('account.setupTitle')}
      onRequestClose={viewModel.cancelSetup}>
      <Screen isScrollable>
        <FormIntro
          title={t('account.setupTitle')}
          message={t('account.setupMessage')}
        />
        <View
          role="radiogroup"
          aria-label={t('account.role')}
          style={styles.roles}>
          {(['learner', 'coach'] as const).map(role => (
            <RoleOption
              key={role}
              role={role}
              isSelected={role === viewModel.role}
              onPress={() => viewModel.setRole(role)}
            />
          ))}
        </View>
        <FormTextField
          control={viewModel.control}
          name="nickname"
          label={t('account.nickname')}
          hint={t('account.nicknameHint')}
          maxCharacterCount={MAX_NICKNAME_LENGTH}
          autoCapitalize="words"
        />
        {viewModel.role === 'coach' && (
          <SwitchRow
            title={t('account.publicProfile')}
            detail={t('account.publicProfileDetail')}
            isOn={viewModel.isPublicProfile}
            onChange={viewModel.setIsPublicProfile}
          />
        )}
        <Button
          label={t('account.finishSetup')}
          isLoading={viewModel.isSaving}
          onPress={viewModel.saveProfile}
        />
        <Button
          variant="text"
          label={t('account.useAnotherAccount')}
          onPress={viewModel.cancelSetup}
        />
      </Screen>
    </Modal>
  );
}
