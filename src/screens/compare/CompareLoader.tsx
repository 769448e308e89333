import {IconButton} from 'components/IconButton';
import {PlayableVideoStatus} from 'components/PlayableVideoStatus';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import type {VideoReference} from 'features/video/videoReference';
import {usePlayableVideo} from 'hooks/usePlayableVideo';
import {t} from 'i18n';
import Replace from 'lucide-react-native/icons/replace';
import {CompareWorkspace} from './CompareWorkspace';
import type {PaneName} from './types';

type Props = Record<PaneName, VideoReference> & {
  offsetMs?: number;
  onReplace: (paneName: PaneName) => void;
};

/** Shows the workspace once both videos are on the phone. */
export function CompareLoader({first, second, offsetMs, onReplace}: Props) {
  const playables = {
    first: usePlayableVideo(first),
    second: usePlayableVideo(second),
  };

  if (
    playables.first.status === 'ready' &&
    playables.second.status === 'ready'
  ) {
    return (
      <CompareWorkspace
        key={`${playables.first.video.path}|${playables.second.video.path}`}
        first={{...playables.first, reference: first}}
        second={{...playables.second, reference: second}}
        offsetMs={offsetMs}
        onReplace={onReplace}
      />
    );
  }

  const pendingPane = playables.first.status === 'ready' ? 'second' : 'first';
  const playable = playables[pendingPane];
  return (
    <Screen
      variant="fullScreen"
      header={
        <ScreenHeader
          title={t('analyser.compare.title')}
          actions={
            <IconButton
              icon={Replace}
              label={t('analyser.compare.replace')}
              onPress={() => onReplace(pendingPane)}
            />
          }
        />
      }>
      {playable.status !== 'ready' && (
        <PlayableVideoStatus playable={playable} />
      )}
    </Screen>
  );
}
