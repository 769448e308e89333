import {useMemo} from 'react';

import {useAppSelector} from 'data/hooks';
import {selectImageOrigins} from 'data/media/imageOrigins';
import {
  type SavedImage,
  selectSavedImages,
} from 'data/saved-images/savedImagesSlice';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';
import {useServices} from 'services/ServicesContext';

export type ImageItem = SavedImage & {
  title: string;
  description: string;
  /** Null until a restored image is downloaded. */
  uri: string | null;
  /** Undefined if the video is gone. */
  reference?: VideoReference;
};

/** Newest first. */
export function useSavedImages(): ImageItem[] {
  const {fileStore} = useServices();
  const images = useAppSelector(selectSavedImages);
  const origins = useAppSelector(selectImageOrigins);

  return useMemo(
    () =>
      images.map(image => {
        const origin = origins.get(image.videoId);
        const title = origin?.title ?? t('media.savedImages.untitled');
        return {
          ...image,
          title,
          description: t('media.savedImages.description', {
            title,
            frameIndex: image.frameIndex,
          }),
          uri: image.localPath && fileStore.getUri(image.localPath),
          reference: origin?.reference,
        };
      }),
    [fileStore, images, origins],
  );
}
