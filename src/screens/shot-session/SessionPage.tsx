import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {ShotList} from 'components/ShotList';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import dayjs from 'dayjs';
import {t} from 'i18n';
import {formatDate} from 'i18n/format';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {SessionOverview} from './SessionOverview';
import {useShotSessionViewModel} from './useShotSessionViewModel';

export function SessionPage({
  session,
  initialClub,
}: {
  session: ShotSession;
  initialClub: string | null;
}) {
  const viewModel = useShotSessionViewModel(session, initialClub);
  const count = session.shots.length;
  const header = (
    <ScreenHeader
      title={formatDate(session.startedAt)}
      subtitle={`${dayjs(session.startedAt).format('HH:mm')} · ${t('shots.shotCount', {count})}`}
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('shots.history.export')}
            isDisabled={viewModel.isExporting}
            onPress={viewModel.exportShots}
          />
          <IconButton
            icon={Trash}
            label={t('shots.session.delete')}
            onPress={() => viewModel.setIsConfirmingDelete(true)}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <ShotList
        session={session}
        club={viewModel.club}
        header={<SessionOverview viewModel={viewModel} />}
      />
      <ConfirmSheet
        isVisible={viewModel.isConfirmingDelete}
        title={t('shots.session.deleteTitle')}
        message={t('shots.session.deleteMessage', {count})}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteSession}
        onClose={() => viewModel.setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
