import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {PermissionSheet} from 'components/PermissionSheet';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {t} from 'i18n';

import {ImageStage} from './ImageStage';
import {useSavedImageViewModel} from './useSavedImageViewModel';

export function SavedImageScreen() {
  const viewModel = useSavedImageViewModel();
  const {image, position, count, openFrame, openSheet, closeSheet} = viewModel;

  if (!image) {
    return (
      <Screen header={<ScreenHeader title={t('media.savedImages.untitled')} />}>
        <EmptyState icon={Trash} title={t('media.savedImages.deleted')} />
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={Download}
        label={t('media.savedImages.saveToPhotos')}
        isDisabled={!image.uri}
        onPress={viewModel.saveToPhotos}
      />
      <IconButton
        icon={Share}
        label={t('common.share')}
        isDisabled={!image.uri}
        onPress={viewModel.share}
      />
      <IconButton
        icon={Trash}
        label={t('media.savedImages.delete')}
        onPress={viewModel.askToDelete}
      />
    </>
  );
  return (
    <Screen
      variant="fullScreen"
      header={
        <ScreenHeader
          title={image.title}
          subtitle={t('media.savedImages.position', {position, count})}
          actions={actions}
        />
      }
      footer={
        openFrame && (
          <Button
            variant="secondary"
            icon={Play}
            label={t('media.savedImages.openFrame', {
              frameIndex: image.frameIndex,
            })}
            onPress={openFrame}
          />
        )
      }>
      <ImageStage
        image={image}
        onPrevious={viewModel.showPrevious}
        onNext={viewModel.showNext}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('media.savedImages.deleteTitle')}
        message={t('media.savedImages.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteImage}
        onClose={closeSheet}
      />
      <PermissionSheet
        name="photoLibrary"
        isVisible={openSheet === 'permission'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
