import {useIsFocused} from '@react-navigation/native';
import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {updateMonitorParams} from 'data/monitor/connectionThunks';
import {
  selectLiveSession,
  selectMonitorParams,
  selectSavedSessions,
} from 'data/monitor/monitorSelectors';
import {selectPairedDevice} from 'data/monitor/monitorSlice';
import {endSession} from 'data/monitor/shotThunks';
import {deleteShotSession} from 'data/shot-sessions/shotSessionThunks';
import {filterShots} from 'features/shots/historyFilter';
import {useMonitorConnection} from 'hooks/monitor/useMonitorConnection';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useStackNavigation} from 'navigation/hooks';
import {useMemo, useState} from 'react';

const EARLIER_FLIGHT_COUNT = 2;

export function useShotsViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const device = useAppSelector(selectPairedDevice);
  const params = useAppSelector(selectMonitorParams);
  const session = useAppSelector(selectLiveSession);
  const hasHistory = useAppSelector(
    state => selectSavedSessions(state).length > 0,
  );
  const {status, notice} = useMonitorConnection();
  const [visibleSheet, setVisibleSheet] = useState<'club' | 'discard' | null>(
    null,
  );
  const isFocused = useIsFocused();
  useKeepAwake(
    isFocused &&
      (status.phase === 'connected' || status.phase === 'reconnecting'),
  );

  const lastShot = session?.shots.at(-1);
  const earlierShots = useMemo(
    () =>
      session && lastShot
        ? filterShots(session.shots, lastShot.club).slice(
            -EARLIER_FLIGHT_COUNT - 1,
            -1,
          )
        : [],
    [session, lastShot],
  );

  return {
    device,
    status,
    notice: device && notice,
    params,
    session,
    lastShot,
    earlierShots,
    hasHistory,
    visibleSheet,
    setVisibleSheet,
    selectClub: (club: string) => dispatch(updateMonitorParams({club})),
    saveSession() {
      if (session) {
        const message = t(
          session.ownerId ? 'shots.live.saved' : 'shots.live.savedOnPhone',
        );
        dispatch(endSession(session)).then(
          () => showToast('success', message),
          error => showToast('error', getErrorMessage(error)),
        );
      }
    },
    discardSession() {
      if (session) {
        dispatch(deleteShotSession(session.id));
      }
    },
    openMonitor: () => navigation.navigate('LaunchMonitor'),
    openSettings: () => navigation.navigate('MonitorSettings'),
    openHistory: () => navigation.navigate('ShotHistory'),
  };
}

export type ShotsViewModel = ReturnType<typeof useShotsViewModel>;
