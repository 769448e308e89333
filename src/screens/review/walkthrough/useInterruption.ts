import {useStackNavigation} from 'navigation/hooks';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from 'services/ServicesContext';

/** Calls `onInterrupt` when the screen loses focus or unmounts, or the app leaves the foreground. */
export function useInterruption(onInterrupt: () => void): void {
  const navigation = useStackNavigation();
  const {appLifecycle} = useServices();
  const interrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    const unsubscribeFromBlur = navigation.addListener('blur', () =>
      interrupt(),
    );
    const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
      if (!isForeground) {
        interrupt();
      }
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromLifecycle();
      interrupt();
    };
  }, [appLifecycle, navigation]);
}
