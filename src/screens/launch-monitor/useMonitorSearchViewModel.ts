import {useAppDispatch} from 'data/hooks';
import {pairMonitor} from 'data/monitor/connectionThunks';
import {findProblem, type MonitorProblem} from 'hooks/monitor/describeMonitor';
import {useStackNavigation} from 'navigation/hooks';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {MonitorDevice} from 'services/monitor-link/MonitorLink';
import {useServices} from 'services/ServicesContext';

export function useMonitorSearchViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {monitorLink, permissions, appLifecycle} = useServices();
  const [devices, setDevices] = useState<MonitorDevice[]>([]);
  const [isSearching, setIsSearching] = useState(true);
  const [problem, setProblem] = useState<MonitorProblem | null>(null);
  const [pairingDeviceId, setPairingDeviceId] = useState<string | null>(null);
  const currentSearch = useRef<AbortController>(null);

  const startSearch = useCallback(async () => {
    currentSearch.current?.abort();
    currentSearch.current = new AbortController();
    const {signal} = currentSearch.current;
    setDevices([]);
    setProblem(null);
    setIsSearching(true);
    const isPermitted =
      (await permissions.requestPermission('bluetooth')) === 'granted';
    const addDevice = (device: MonitorDevice) =>
      setDevices(found => [...found, device]);
    const failure = isPermitted
      ? await monitorLink.scan(addDevice, signal)
      : 'permissionDenied';
    if (!signal.aborted) {
      setProblem(failure);
      setIsSearching(false);
    }
  }, [monitorLink, permissions]);

  useEffect(() => {
    startSearch();
    return () => currentSearch.current?.abort();
  }, [startSearch]);

  useEffect(() => {
    if (problem === 'bluetoothOff') {
      return monitorLink.onBluetoothOn(startSearch);
    }
    if (problem === 'permissionDenied') {
      // Android's permission dialog also returns the app to the foreground, so this only checks.
      return appLifecycle.subscribe(async isForeground => {
        if (
          isForeground &&
          (await permissions.checkPermission('bluetooth')) === 'granted'
        ) {
          startSearch();
        }
      });
    }
  }, [problem, appLifecycle, monitorLink, permissions, startSearch]);

  async function pairDevice(device: MonitorDevice): Promise<void> {
    currentSearch.current?.abort();
    setIsSearching(false);
    setPairingDeviceId(device.id);
    if (await dispatch(pairMonitor(device))) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else {
      setProblem(findProblem(monitorLink.getStatus()));
      setPairingDeviceId(null);
    }
  }

  return {
    devices,
    isSearching,
    problem,
    pairingDeviceId,
    startSearch,
    pairDevice,
  };
}
