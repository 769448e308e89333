import {useAppSelector} from 'data/hooks';
import {selectSavedSessions} from 'data/monitor/monitorSelectors';
import {selectUserId} from 'data/session/sessionSelectors';
import {
  filterSessions,
  listShots,
  NO_FILTER,
} from 'features/shots/historyFilter';
import {calculateClubStatistics} from 'features/shots/statistics';
import {useShotExport} from 'hooks/monitor/useShotExport';
import {usePullChanges} from 'hooks/usePullChanges';
import {useStackNavigation} from 'navigation/hooks';
import {useMemo, useState} from 'react';

export type HistoryView = 'sessions' | 'clubs';

export function useShotHistoryViewModel() {
  const navigation = useStackNavigation();
  const allSessions = useAppSelector(selectSavedSessions);
  const isVisitor = useAppSelector(selectUserId) === null;
  const [view, setView] = useState<HistoryView>('sessions');
  const [filter, setFilter] = useState(NO_FILTER);
  const {isExporting, exportSessions} = useShotExport();

  const sessions = useMemo(
    () => filterSessions(allSessions, filter, Date.now()),
    [allSessions, filter],
  );
  const clubStatistics = useMemo(
    () =>
      view === 'clubs' ? calculateClubStatistics(listShots(sessions)) : [],
    [sessions, view],
  );

  return {
    allSessions,
    sessions,
    clubStatistics,
    isVisitor,
    view,
    setView,
    filter,
    setFilter,
    clearFilter: () => setFilter(NO_FILTER),
    refreshProps: usePullChanges(),
    canExport: sessions.length > 0 && !isExporting,
    exportShots: () => exportSessions(sessions),
    openSession: (sessionId: string) =>
      navigation.navigate('ShotSession', {sessionId, club: filter.club}),
    openShots: () => navigation.popTo('Tabs', {screen: 'Shots'}),
    openSignIn: () => navigation.navigate('SignIn'),
  };
}
