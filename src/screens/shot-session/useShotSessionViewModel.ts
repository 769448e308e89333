import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {deleteSession} from 'data/monitor/shotThunks';
import {selectQueue} from 'data/outbox/outboxSelectors';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import {filterShots, listClubs} from 'features/shots/historyFilter';
import {calculateClubStatistics} from 'features/shots/statistics';
import {useShotExport} from 'hooks/monitor/useShotExport';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useStackNavigation} from 'navigation/hooks';
import {useMemo, useState} from 'react';

export function useShotSessionViewModel(
  session: ShotSession,
  initialClub: string | null,
) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const [chosenClub, setClub] = useState(initialClub);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {isExporting, exportSessions} = useShotExport();
  const queueEntry = useAppSelector(selectQueue).find(
    ({operation}) => operation.id === session.id,
  );

  const clubs = useMemo(() => listClubs(session.shots), [session]);
  // The chosen club's last shot can be deleted or given another club.
  const club = clubs.find(candidate => candidate === chosenClub) ?? null;
  const shots = useMemo(
    () => filterShots(session.shots, club),
    [session, club],
  );
  const clubStatistics = useMemo(() => calculateClubStatistics(shots), [shots]);

  return {
    clubs,
    club,
    setClub,
    shots,
    clubStatistics,
    queueEntry,
    isExporting,
    exportShots: () => exportSessions([{...session, shots}]),
    isConfirmingDelete,
    setIsConfirmingDelete,
    deleteSession() {
      navigation.goBack();
      dispatch(deleteSession(session.id)).then(
        () => showToast('success', t('shots.session.deleted')),
        error => showToast('error', getErrorMessage(error)),
      );
    },
  };
}

export type ShotSessionViewModel = ReturnType<typeof useShotSessionViewModel>;
