import {useState} from 'react';

import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {deleteSavedImage} from 'data/saved-images/savedImageThunks';
import {usePermission} from 'hooks/usePermission';
import {type ImageItem, useSavedImages} from 'hooks/useSavedImages';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services/ServicesContext';

const showError = (error: unknown) =>
  showToast('error', describeMediaError(error));

export function useSavedImageViewModel() {
  const {imageId} = useRouteParams<'SavedImage'>();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {photoLibrary, shareSheet} = useServices();
  const {requestPermission} = usePermission('photoLibrary');
  const [openSheet, setOpenSheet] = useState<'delete' | 'permission'>();

  const images = useSavedImages();
  const index = images.findIndex(({id}) => id === imageId);
  const image: ImageItem | undefined = images[index];
  const path = image?.localPath;
  const reference = image?.reference;

  const createImageOpener = (target: ImageItem | undefined) =>
    target && (() => navigation.setParams({imageId: target.id}));
  const showPrevious = createImageOpener(images[index - 1]);
  const showNext = createImageOpener(images[index + 1]);

  async function saveToPhotos(filePath: string) {
    if (await requestPermission()) {
      await photoLibrary.saveFile(filePath);
      showToast('success', t('media.savedImages.savedToPhotos'));
    } else {
      setOpenSheet('permission');
    }
  }

  function deleteImage() {
    (showNext ?? showPrevious ?? navigation.goBack)();
    dispatch(deleteSavedImage(imageId)).catch(showError);
  }

  return {
    image,
    position: index + 1,
    count: images.length,
    showPrevious,
    showNext,
    openSheet,
    closeSheet: () => setOpenSheet(undefined),
    askToDelete: () => setOpenSheet('delete'),
    deleteImage,
    share: () =>
      path &&
      shareSheet.shareFile({path, title: image.description}).catch(showError),
    saveToPhotos: () => path && saveToPhotos(path).catch(showError),
    openFrame:
      reference &&
      (() =>
        navigation.push('Analyser', {
          video: reference,
          frameIndex: image.frameIndex,
        })),
  };
}
