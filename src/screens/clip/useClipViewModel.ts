import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {saveClip} from 'data/media/saveClip';
import type {VideoFile} from 'features/media/videoFile';
import {MAX_REVIEW_DURATION_MS} from 'features/reviews/reviewRules';
import {useMediaTask} from 'hooks/useMediaTask';
import {usePlayer} from 'hooks/usePlayer';
import {t} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

import {useClipRange} from './useClipRange';

export function useClipViewModel(video: VideoFile) {
  const {videoId, isForReview = false} = useRouteParams<'Clip'>();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const player = usePlayer(video.frameTable);
  const maxDurationMs = isForReview ? MAX_REVIEW_DURATION_MS : undefined;
  const selection = useClipRange(player, maxDurationMs);
  const {runTask, sheetProps} = useMediaTask();

  async function save() {
    player.pause();
    const clip = await runTask(t('media.clip.saving'), options =>
      dispatch(saveClip({videoId, video, range: selection.range, ...options})),
    );
    if (clip && isForReview) {
      navigation.popTo('SubmitReview', {videoId: clip.id}, {merge: true});
    } else if (clip) {
      showToast('success', t('media.clip.saved'));
      navigation.popTo('Tabs', {screen: 'MyVideos'});
    }
  }

  return {...selection, player, maxDurationMs, save, sheetProps};
}
