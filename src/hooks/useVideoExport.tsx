import {OverlayRasterizer} from 'components/OverlayRasterizer';
import type {FrameOverlay} from 'components/OverlayRasterizer/frameOverlay';
import {useOverlaySource} from 'components/OverlayRasterizer/useOverlaySource';
import {TaskSheet} from 'components/TaskSheet';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {saveScreenshot} from 'data/media/saveScreenshot';
import {getReferenceId} from 'features/media/mediaCache';
import type {VideoFile} from 'features/media/videoFile';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';
import {useServices} from 'services/ServicesContext';

import {useMediaTask} from './useMediaTask';
import {useShareVideo} from './useShareVideo';

type OpenVideo = {reference: VideoReference; video: VideoFile; title: string};

/** Screenshots and sharing for a video that is on screen. Render `element` once. */
export function useVideoExport({reference, video, title}: OpenVideo) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const {runTask, sheetProps} = useMediaTask();
  const {rasterizerRef, toOverlaySource} = useOverlaySource();
  const sharing = useShareVideo();

  async function takeScreenshot(frameIndex: number, overlay?: FrameOverlay) {
    const image = await runTask(t('media.screenshot.saving'), ({signal}) =>
      dispatch(
        saveScreenshot({
          video,
          videoId: getReferenceId(reference),
          frameIndex,
          overlay: toOverlaySource(overlay),
          signal,
        }),
      ),
    );
    if (image) {
      haptics.trigger('success');
      showToast('success', t('media.screenshot.saved'));
    }
  }

  function shareVideo(overlay?: FrameOverlay) {
    const hasDrawings = video.frameTable.timestampsMs.some(
      (_, frameIndex) => overlay?.getKey(frameIndex) !== undefined,
    );
    sharing.shareVideo({
      reference,
      title,
      overlay: hasDrawings ? overlay : undefined,
    });
  }

  const element = (
    <>
      {sharing.element}
      <TaskSheet {...sheetProps} />
      <OverlayRasterizer ref={rasterizerRef} />
    </>
  );
  return {takeScreenshot, shareVideo, element};
}
