import Film from 'lucide-react-native/icons/film';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';

import {ActionSheet} from 'components/ActionSheet';
import {OverlayRasterizer} from 'components/OverlayRasterizer';
import type {FrameOverlay} from 'components/OverlayRasterizer/frameOverlay';
import {useOverlaySource} from 'components/OverlayRasterizer/useOverlaySource';
import {TaskSheet} from 'components/TaskSheet';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {exportVideo} from 'data/media/exportVideo';
import {resolveVideoFile} from 'data/media/resolveVideoFile';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {withTemporaryPath} from 'services/file-store/withTemporaryPath';
import {useServices} from 'services/ServicesContext';

import {useMediaTask} from './useMediaTask';

type ShareRequest = {
  reference: VideoReference;
  title: string;
  /** If set, the user chooses whether it is rendered in. */
  overlay?: FrameOverlay;
};

/** Shares any video, without its location. Render `element` once. */
export function useShareVideo() {
  const dispatch = useAppDispatch();
  const {fileStore, shareSheet} = useServices();
  const {runTask, sheetProps} = useMediaTask();
  const {rasterizerRef, toOverlaySource} = useOverlaySource();
  const [pendingRequest, setPendingRequest] = useState<ShareRequest>();

  const exportAndShare = ({reference, title, overlay}: ShareRequest) =>
    withTemporaryPath(fileStore, 'mp4', async path => {
      const isExported = await runTask(
        t('media.share.preparing'),
        async options => {
          const video = await dispatch(resolveVideoFile(reference, options));
          await dispatch(
            exportVideo(video, toOverlaySource(overlay), path, options),
          );
          return true;
        },
      );
      if (isExported) {
        await shareSheet.shareFile({path, title});
      }
    }).catch(error => showToast('error', describeMediaError(error)));

  const shareVideo = (request: ShareRequest) =>
    request.overlay ? setPendingRequest(request) : exportAndShare(request);

  const element = (
    <>
      <ActionSheet
        isVisible={pendingRequest !== undefined}
        title={t('media.share.title')}
        onClose={() => setPendingRequest(undefined)}
        actions={[
          {
            label: t('media.share.withDrawings'),
            detail: t('media.share.withDrawingsDetail'),
            icon: PenLine,
            onPress: () => pendingRequest && exportAndShare(pendingRequest),
          },
          {
            label: t('media.share.original'),
            detail: t('media.share.originalDetail'),
            icon: Film,
            onPress: () =>
              pendingRequest &&
              exportAndShare({...pendingRequest, overlay: undefined}),
          },
        ]}
      />
      <TaskSheet {...sheetProps} />
      <OverlayRasterizer ref={rasterizerRef} />
    </>
  );
  return {shareVideo, element};
}
