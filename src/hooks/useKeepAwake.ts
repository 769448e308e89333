import {useEffect} from 'react';
import {useServices} from 'services/ServicesContext';

/** The native flag is global, so it is cleared only when no screen needs it. */
let activeHolderCount = 0;

export function useKeepAwake(isActive = true): void {
  const {keepAwake} = useServices();
  useEffect(() => {
    if (!isActive) {
      return;
    }
    activeHolderCount += 1;
    keepAwake.activate();
    return () => {
      activeHolderCount -= 1;
      if (activeHolderCount === 0) {
        keepAwake.deactivate();
      }
    };
  }, [isActive, keepAwake]);
}
