import {Button} from 'components/Button';
import {ChipField} from 'components/ChipField';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormTextField} from 'components/FormTextField';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {VideoThumbnail} from 'components/VideoThumbnail';
import type {Video} from 'data/videos/videosSlice';
import {MAX_TITLE_LENGTH} from 'features/video/videoTitle';
import {t} from 'i18n';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useServices} from 'services/ServicesContext';
import {
  PUBLISHABLE_CATEGORIES,
  usePublishViewModel,
} from './usePublishViewModel';

const categoryOptions = PUBLISHABLE_CATEGORIES.map(value => ({
  value,
  label: t(`common.categories.${value}`),
}));

export function PublishForm({video}: {video: Video}) {
  const {fileStore} = useServices();
  const {control, leaveConfirmation, publish, withdraw} =
    usePublishViewModel(video);
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const {isPublic, thumbnailPath} = video;
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t(
            isPublic ? 'library.publish.editTitle' : 'library.publish.title',
          )}
        />
      }
      footer={
        <Button
          icon={Globe}
          label={t(
            isPublic
              ? 'library.publish.saveChanges'
              : 'library.publish.publish',
          )}
          onPress={publish}
        />
      }>
      <VideoThumbnail
        uri={thumbnailPath && fileStore.getUri(thumbnailPath)}
        durationMs={video.durationMs}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('library.publish.videoTitle')}
        maxCharacterCount={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="category"
        render={({field}) => (
          <ChipField
            label={t('library.publish.category')}
            options={categoryOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Text variant="caption" tone="muted">
        {t('library.publish.notice')}
      </Text>
      {isPublic && (
        <Button
          variant="tinted"
          label={t('library.publish.withdraw')}
          onPress={() => setIsConfirmingWithdrawal(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingWithdrawal}
        title={t('library.publish.withdrawTitle')}
        message={t('library.publish.withdrawMessage')}
        confirmLabel={t('library.publish.withdraw')}
        onConfirm={withdraw}
        onClose={() => setIsConfirmingWithdrawal(false)}
      />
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
