import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectShotSession} from 'data/shot-sessions/shotSessionsSlice';
import {t} from 'i18n';
import Trash from 'lucide-react-native/icons/trash-2';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {SessionPage} from './SessionPage';

export function ShotSessionScreen() {
  const navigation = useStackNavigation();
  const {sessionId, club = null} = useRouteParams<'ShotSession'>();
  const session = useAppSelector(state => selectShotSession(state, sessionId));
  if (session) {
    return <SessionPage session={session} initialClub={club} />;
  }
  return (
    <Screen header={<ScreenHeader title="" />}>
      <EmptyState
        icon={Trash}
        title={t('shots.session.goneTitle')}
        action={{
          label: t('shots.live.viewHistory'),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
}
