import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import {selectVideo} from 'data/videos/videoSelectors';
import {t} from 'i18n';
import Globe from 'lucide-react-native/icons/globe';
import {useRouteParams} from 'navigation/hooks';
import {PublishForm} from './PublishForm';

export function PublishScreen() {
  const {videoId} = useRouteParams<'Publish'>();
  const video = useAppSelector(state => selectVideo(state, videoId));
  const isCoach = useAppSelector(selectUser)?.role === 'coach';
  if (video && isCoach) {
    return <PublishForm video={video} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('library.publish.title')} />}>
      <EmptyState
        icon={Globe}
        title={t('library.publish.unavailableTitle')}
        message={t('library.publish.unavailableMessage')}
      />
    </Screen>
  );
}
