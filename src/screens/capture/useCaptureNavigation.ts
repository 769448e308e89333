import type {Video} from 'data/videos/videosSlice';
import type {VideoReference} from 'features/video/videoReference';
import {useStackNavigation} from 'navigation/hooks';
import type {CaptureOutcome} from './types';

function toReference(video: Video): VideoReference {
  return {kind: 'own', videoId: video.id};
}

export function useCaptureNavigation() {
  const navigation = useStackNavigation();

  function openOutcome({video, secondView}: CaptureOutcome): void {
    if (secondView) {
      navigation.navigate('Compare', {
        first: toReference(video),
        second: toReference(secondView.video),
        offsetMs: secondView.offsetMs,
      });
    } else {
      navigation.navigate('Analyser', {video: toReference(video)});
    }
  }

  return {
    openOutcome,
    close: () => navigation.goBack(),
    openConnectedCamera: () => navigation.navigate('ConnectedCamera'),
    openCameraFiles: () => navigation.navigate('CameraFiles'),
    showSavedTake(outcome: CaptureOutcome) {
      // The user may have closed the screen while the take was being saved.
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', {screen: 'MyVideos'});
        if (outcome.secondView) {
          openOutcome(outcome);
        }
      }
    },
  };
}
