import {Button} from 'components/Button';
import {ChipField} from 'components/ChipField';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormTextField} from 'components/FormTextField';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SwitchRow} from 'components/SwitchRow';
import type {User} from 'data/session/sessionSlice';
import {
  MAX_BIO_LENGTH,
  MAX_NICKNAME_LENGTH,
} from 'features/account/accountFields';
import {t} from 'i18n';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';
import {AvatarEditor} from './AvatarEditor';
import {styles} from './styles';
import {GENDERS, useEditProfileViewModel} from './useEditProfileViewModel';

const genderOptions = GENDERS.map(value => ({
  value,
  label: t(`coaching.editProfile.genders.${value}`),
}));

export function ProfileForm({user}: {user: User}) {
  const {control, leaveConfirmation, isSaving, saveProfile} =
    useEditProfileViewModel(user);
  const isCoach = user.role === 'coach';
  const yearFields = isCoach
    ? (['yearsPlaying', 'yearsCoaching'] as const)
    : (['yearsPlaying'] as const);
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('coaching.profile.edit')} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }>
      <AvatarEditor user={user} />
      <FormTextField
        control={control}
        name="nickname"
        label={t('account.nickname')}
        maxCharacterCount={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="gender"
        render={({field}) => (
          <ChipField
            label={t('coaching.editProfile.gender')}
            options={genderOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.years}>
        {yearFields.map(name => (
          <View key={name} style={styles.yearField}>
            <FormTextField
              control={control}
              name={name}
              label={t(`coaching.coachPage.${name}`)}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={t('coaching.editProfile.bio')}
        maxCharacterCount={MAX_BIO_LENGTH}
      />
      {isCoach && (
        <Controller
          control={control}
          name="isPublicProfile"
          render={({field}) => (
            <SwitchRow
              title={t('account.publicProfile')}
              detail={t('account.publicProfileDetail')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <ConfirmSheet
        title={t('coaching.editProfile.discardTitle')}
        message={t('coaching.editProfile.discardMessage')}
        confirmLabel={t('common.leave')}
        cancelLabel={t('common.keepEditing')}
        {...leaveConfirmation}
      />
    </Screen>
  );
}
