import {PlayableVideoStatus} from 'components/PlayableVideoStatus';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {usePlayableVideo} from 'hooks/usePlayableVideo';
import {useRouteParams} from 'navigation/hooks';
import {AnalyserWorkspace} from './AnalyserWorkspace';

export function AnalyserScreen() {
  const {video: reference, frameIndex} = useRouteParams<'Analyser'>();
  const playable = usePlayableVideo(reference);

  if (playable.status !== 'ready') {
    return (
      <Screen variant="fullScreen" header={<ScreenHeader title="" />}>
        <PlayableVideoStatus playable={playable} />
      </Screen>
    );
  }
  return (
    <AnalyserWorkspace
      key={playable.video.path}
      reference={reference}
      video={playable.video}
      title={playable.title}
      frameIndex={frameIndex}
    />
  );
}
