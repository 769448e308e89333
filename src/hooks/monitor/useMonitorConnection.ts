import {useFocusEffect} from '@react-navigation/native';
import type {StateAction} from 'components/EmptyState';
import type {Notice} from 'components/NoticeCard';
import {useAppDispatch} from 'data/hooks';
import {reconnectMonitor} from 'data/monitor/connectionThunks';
import {usePermission} from 'hooks/usePermission';
import {t} from 'i18n';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from 'services/ServicesContext';
import {describeProblem, findProblem} from './describeMonitor';

/** The remembered monitor's status and current problem. Reconnects when the screen gains focus. */
export function useMonitorConnection() {
  const dispatch = useAppDispatch();
  const {monitorLink, permissions} = useServices();
  const status = useSyncExternalStore(
    monitorLink.onStatusChange,
    monitorLink.getStatus,
  );
  const {status: permissionStatus, requestPermission} =
    usePermission('bluetooth');
  const isDisconnected = status.phase === 'idle' || status.phase === 'failed';
  const problem =
    isDisconnected && permissionStatus === 'denied'
      ? 'permissionDenied'
      : findProblem(status);

  useFocusEffect(
    useCallback(() => {
      dispatch(reconnectMonitor());
    }, [dispatch]),
  );

  async function reconnect(): Promise<void> {
    if (await requestPermission()) {
      await dispatch(reconnectMonitor());
    }
  }

  function getAction(): StateAction | undefined {
    if (problem === 'permissionDenied') {
      return {
        label: t('permissions.openSettings'),
        onPress: () => permissions.openSettings(),
      };
    }
    return isDisconnected
      ? {label: t('shots.pairing.reconnect'), onPress: reconnect}
      : undefined;
  }

  const notice: Notice | null = problem && {
    ...describeProblem(problem),
    action: getAction(),
  };
  return {status, notice, isDisconnected, reconnect};
}
