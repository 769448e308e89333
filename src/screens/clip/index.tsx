import {PlayableVideoStatus} from 'components/PlayableVideoStatus';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {usePlayableVideo} from 'hooks/usePlayableVideo';
import {t} from 'i18n';
import {useRouteParams} from 'navigation/hooks';

import {ClipEditor} from './ClipEditor';

export function ClipScreen() {
  const {videoId} = useRouteParams<'Clip'>();
  const playable = usePlayableVideo({kind: 'own', videoId});

  if (playable.status === 'ready') {
    return <ClipEditor video={playable.video} />;
  }
  return (
    <Screen
      variant="fullScreen"
      header={<ScreenHeader title={t('media.clip.title')} />}>
      <PlayableVideoStatus playable={playable} />
    </Screen>
  );
}
