import {useEffect, useState} from 'react';
import {useServices} from 'services/ServicesContext';

export function useIsForeground(): boolean {
  const {appLifecycle} = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.subscribe(setIsForeground), [appLifecycle]);
  return isForeground;
}
